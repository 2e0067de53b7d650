import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { IconTile } from '@/Components/Common/IconTile';
import { Notice } from '@/Components/Common/Notice';
import { Column, Row } from '@/Components/Common/Stack';
import { useEnableNotifications, useReminders } from '@/hooks/useReminders';
import { SPACING } from '@/theme/tokens';

/** Offers notifications at the end of the first finished session. Ignoring it counts as no. */
export function ReminderPrompt() {
  const { preference, setPreference } = useReminders((state) => state);
  const [isFirstSession] = useState(preference === null);
  const [isDeclined, setIsDeclined] = useState(false);
  const enableNotifications = useEnableNotifications();

  useEffect(() => {
    if (isFirstSession) setPreference('in_app');
  }, [isFirstSession, setPreference]);

  if (!isFirstSession) return null;
  if (preference === 'notifications')
    return (
      <Notice tone="success" icon="notifications">
        Reminders are on.
      </Notice>
    );
  if (isDeclined || enableNotifications.isSuccess)
    return <Notice>We’ll remind you on Home instead. You can change this in Profile.</Notice>;
  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon="notifications" tone="energy" />
        <Column isFlexible>
          <AppText variant="subheading">Never miss a deadline</AppText>
          <AppText variant="secondary" color="textMuted">
            Get a nudge before class work is due.
          </AppText>
        </Column>
      </Row>
      <Row gap="xl" wraps style={styles.actions}>
        <Button label="No thanks" variant="link" onPress={() => setIsDeclined(true)} />
        <Button
          label="Remind me"
          variant="secondary"
          isLoading={enableNotifications.isPending}
          onPress={enableNotifications.mutate}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
});
