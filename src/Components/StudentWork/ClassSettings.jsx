import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/Components/Common/ListCard';
import { ReminderSwitch } from '@/Components/Reminders/ReminderSwitch';

/** The rows of a student's Profile that concern class work. */
export function ClassSettings() {
  const navigation = useNavigation();
  return (
    <>
      <ListCard
        icon="people"
        tone="success"
        title="My classes"
        subtitle="Join or leave a class"
        onPress={() => navigation.navigate('JoinedClasses')}
      />
      <ReminderSwitch />
    </>
  );
}
