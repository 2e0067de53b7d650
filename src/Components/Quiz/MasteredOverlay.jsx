import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { Screen } from '@/Components/Common/Screen';
import { Column } from '@/Components/Common/Stack';
import { LevelBars } from '@/Components/Progress/LevelBars';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { SuccessAnimation } from './SuccessAnimation';
import { useIsCompactLayout } from './useIsCompactLayout';

export function MasteredOverlay({ conceptTitle, effects, onFinish, onContinue }) {
  const isCompact = useIsCompactLayout();
  useAnnouncement(`Correct. You’ve mastered ${conceptTitle}.`);
  const footer = (
    <>
      <Button label="Finish" onPress={onFinish} />
      <Button label="Keep practising" variant="secondary" onPress={onContinue} />
    </>
  );
  return (
    <View style={StyleSheet.absoluteFill} aria-modal role="dialog" aria-label="Mastered">
      <Screen footer={footer}>
        <Column gap="lg" isCentered style={styles.content}>
          <SuccessAnimation size={isCompact ? 120 : 180} />
          <Column gap="xs">
            <AppText variant="display" role="heading" isCentered>
              Mastered
            </AppText>
            <AppText
              variant={isCompact ? 'body' : 'lead'}
              color="textMuted"
              isCentered
            >{`You’ve climbed all five levels of ${conceptTitle}.`}</AppText>
          </Column>
          <LevelBars level={effects.newLevel} scale={2.4} />
          <Badge tone="energy" icon="trophy" label={`+${effects.points} points`} />
        </Column>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
