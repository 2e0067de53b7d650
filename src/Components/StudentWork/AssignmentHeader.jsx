import { useNavigation } from '@react-navigation/native';

import { ScreenHeader } from '@/Components/Common/ScreenHeader';

export function AssignmentHeader({ assignment }) {
  const navigation = useNavigation();
  return (
    <ScreenHeader
      caption={assignment?.className}
      title={assignment?.title}
      onClose={navigation.goBack}
    />
  );
}
