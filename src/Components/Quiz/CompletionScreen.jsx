import { Button } from '@/Components/Common/Button';
import { Screen } from '@/Components/Common/Screen';
import { ReminderPrompt } from '@/Components/Reminders/ReminderPrompt';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** A `Screen` that ends a session. With large text the reminder offer scrolls with the children. */
export function CompletionScreen({ offersReminders, onDone, children, ...screenProps }) {
  const isLargeText = useIsLargeText();
  const reminderPrompt = offersReminders && <ReminderPrompt />;
  const footer = (
    <>
      {!isLargeText && reminderPrompt}
      <Button label="Done" onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      {children}
      {isLargeText && reminderPrompt}
    </Screen>
  );
}
