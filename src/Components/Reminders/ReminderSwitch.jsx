import { openSettings } from 'expo-linking';

import { Button } from '@/Components/Common/Button';
import { Notice } from '@/Components/Common/Notice';
import { SwitchCard } from '@/Components/Common/SwitchCard';
import { useEnableNotifications, useReminders } from '@/hooks/useReminders';
import { showErrorToast } from '@/utils/showToast';

export function ReminderSwitch() {
  const { preference, setPreference } = useReminders((state) => state);
  const enableNotifications = useEnableNotifications();
  const isOn = preference === 'notifications';
  const isRefused = enableNotifications.data === false;
  return (
    <>
      <SwitchCard
        icon="notifications"
        tone="energy"
        title="Reminders"
        subtitle={isOn ? 'Before class work is due' : 'Shown on Home only'}
        isOn={isOn}
        isDisabled={enableNotifications.isPending}
        onChange={() => (isOn ? setPreference('in_app') : enableNotifications.mutate())}
      />
      {isRefused && (
        <>
          <Notice>Allow notifications for Secantly in Settings, then switch this on.</Notice>
          <Button
            label="Open Settings"
            variant="link"
            onPress={() => openSettings().catch(showErrorToast)}
          />
        </>
      )}
    </>
  );
}
