import { CLEARED_MISTAKE_ENERGY } from '@secantly/domain/rules/energy.js';
import { STREAK_TO_LEVEL_UP } from '@secantly/domain/rules/levels.js';
import { RETRIES_TO_CLEAR } from '@secantly/domain/rules/mistakes.js';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { IconTile } from '@/Components/Common/IconTile';
import { Column, Row } from '@/Components/Common/Stack';
import { LevelBars } from '@/Components/Progress/LevelBars';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useEnergy } from '@/hooks/useProgress';
import { SPACING } from '@/theme/tokens';
import { isMastered } from '@/utils/conceptSummaries';

import { OutcomeTitle } from './OutcomeTitle';
import { SuccessAnimation } from './SuccessAnimation';

function describeResult({ correct, misconception, effects }, { isUnlimited }) {
  const { newLevel, points, isMistakeCleared, concept, mistake } = effects;
  if (!correct) return { title: misconception.label, detail: 'Saved to your mistake book' };
  if (newLevel) return { title: `Level ${newLevel} unlocked`, detail: `+${points} points` };
  if (isMistakeCleared) {
    const detail = isUnlimited ? 'You turned it around' : `+${CLEARED_MISTAKE_ENERGY} energy`;
    return { title: 'Mistake cleared', detail };
  }
  if (mistake)
    return {
      title: 'Correct',
      detail: `${RETRIES_TO_CLEAR - mistake.correctRetries} more to clear it`,
    };
  if (!concept || isMastered(concept)) return { title: 'Correct', detail: 'Nicely done' };
  return {
    title: 'Correct',
    detail: `${STREAK_TO_LEVEL_UP - concept.streak} more in a row to move up`,
  };
}

function getExplanationLabel({ correct }, isLargeText) {
  if (isLargeText) return correct ? 'Worked solution' : 'Explanation';
  return correct ? 'See the worked solution' : 'See the explanation';
}

/** Follows a correct answer, and a wrong one whose explanation has been swiped away. */
export function FeedbackPanel({ result, onShowExplanation, onContinue }) {
  const { title, detail } = describeResult(result, useEnergy());
  const isLargeText = useIsLargeText();
  const { newLevel } = result.effects;
  const tone = result.correct ? 'success' : 'danger';
  // The explanation sheet announces a wrong answer.
  useAnnouncement(result.correct && `${title}. ${detail}`);
  return (
    <Card backgroundColor={`${tone}Tint`} borderColor={tone} style={styles.panel}>
      <Row>
        {!isLargeText &&
          (result.correct ? (
            <SuccessAnimation size={56} />
          ) : (
            <IconTile icon="bulb" tone="danger" />
          ))}
        <Column isFlexible accessible>
          <OutcomeTitle color={tone}>{title}</OutcomeTitle>
          <AppText variant="secondary">{detail}</AppText>
        </Column>
        {newLevel && !isLargeText && <LevelBars level={newLevel} scale={1.4} />}
      </Row>
      <Button label="Continue" onPress={onContinue} />
      <Button
        label={getExplanationLabel(result, isLargeText)}
        variant="link"
        onPress={onShowExplanation}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: 0 },
  link: { marginTop: -SPACING.md },
});
