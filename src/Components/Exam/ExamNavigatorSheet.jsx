import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Icon } from '@/Components/Common/Icon';
import { PressableSurface } from '@/Components/Common/PressableSurface';
import { Sheet } from '@/Components/Common/Sheet';
import { Row } from '@/Components/Common/Stack';
import { RADII, SPACING } from '@/theme/tokens';
import { findAnswer } from '@/utils/studentWork';

function QuestionTile({ number, isAnswered, isCurrent, onPress }) {
  const restingBorderColor = isAnswered ? 'info' : 'border';
  return (
    <PressableSurface
      aria-label={`Question ${number}, ${isAnswered ? 'answered' : 'not answered'}${isCurrent ? ', current' : ''}`}
      backgroundColor={isAnswered ? 'infoTint' : 'cardBackground'}
      borderColor={isCurrent ? 'primary' : restingBorderColor}
      borderRadius={RADII.small}
      faceStyle={styles.tile}
      onPress={onPress}
    >
      <AppText variant="subheading" color={isAnswered ? 'info' : 'text'}>
        {number}
      </AppText>
      <Icon
        name={isAnswered ? 'ellipse' : 'ellipse-outline'}
        size={12}
        color={isAnswered ? 'info' : 'textMuted'}
      />
    </PressableSurface>
  );
}

export function ExamNavigatorSheet({ work, currentIndex, onSelect, onSubmit, onClose }) {
  const { questions, answers } = work;
  return (
    <Sheet title="All questions" onClose={onClose}>
      <AppText color="textMuted">{`You’ve answered ${answers.length} of ${questions.length}.`}</AppText>
      <Row gap="sm" wraps>
        {questions.map(({ id }, index) => (
          <QuestionTile
            key={id}
            number={index + 1}
            isAnswered={Boolean(findAnswer(work, id))}
            isCurrent={index === currentIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </Row>
      <Button label="Submit exam" onPress={onSubmit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 49,
    minHeight: 52,
    padding: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
