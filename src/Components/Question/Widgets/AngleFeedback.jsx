import { gradeAnswer } from '@secantly/domain/questions/gradeAnswer.js';
import { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

import { CircleCard } from './CircleCard';
import { CircleFrame, getCircleRadius } from './CircleFrame';
import { getCirclePoint, getRadiusPath, getSectorPath, getSinePath } from './circleGeometry';
import { formatNumber } from './formatNumber';

const TICK_MARK = 'm-4 0l3 3l5 -6';
const CROSS_MARK = 'm-3.5 -3.5l7 7m0 -7l-7 7';

function MarkedAngle({ degrees, radius, isCorrect }) {
  const colors = useColors();
  const color = isCorrect ? colors.success : colors.danger;
  const { x, y } = getCirclePoint(degrees, radius);
  return (
    <>
      <Path
        d={getRadiusPath(degrees, radius)}
        stroke={color}
        strokeWidth={3}
        strokeDasharray={isCorrect ? undefined : [5, 7]}
      />
      <Circle cx={x} cy={y} r={11} fill={color} stroke={colors.cardBackground} strokeWidth={2} />
      <Path
        d={`M${x} ${y}${isCorrect ? TICK_MARK : CROSS_MARK}`}
        stroke={colors.cardBackground}
        strokeWidth={2.2}
      />
    </>
  );
}

/** Draws the correct angle, beside the chosen one if `answer` is wrong. `answer` may be null. */
export function AngleFeedback({ question, answer, size }) {
  const colors = useColors();
  const radius = getCircleRadius(size);
  const correctDegrees = question.correctAnswer.angleDegrees;
  const correctText = formatNumber(correctDegrees, 1);
  const isWrong = Boolean(answer) && !gradeAnswer(question, answer).correct;
  const chosenEntry = answer && {
    label: 'Chosen',
    value: `${answer.angleDegrees}°`,
    color: isWrong ? 'danger' : 'success',
  };
  const chosenText = answer ? ` Chosen: ${answer.angleDegrees} degrees.` : '';

  return (
    <CircleCard
      accessible
      role="img"
      aria-label={`Unit circle. Correct answer: ${correctText} degrees.${chosenText}`}
      leftEntry={chosenEntry}
      rightEntry={{ label: 'Correct', value: `${correctText}°`, color: 'success' }}
    >
      <CircleFrame size={size}>
        <Path
          d={getSectorPath(correctDegrees, radius)}
          fill={colors.successTint}
          stroke={colors.success}
          strokeWidth={2}
        />
        <Path
          d={getSinePath(correctDegrees, radius)}
          stroke={colors.success}
          strokeWidth={1.5}
          strokeDasharray={[2, 5]}
        />
        {isWrong && <MarkedAngle degrees={answer.angleDegrees} radius={radius} isCorrect={false} />}
        <MarkedAngle degrees={correctDegrees} radius={radius} isCorrect />
      </CircleFrame>
    </CircleCard>
  );
}
