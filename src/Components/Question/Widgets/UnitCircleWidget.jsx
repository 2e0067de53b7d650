import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Column, Row } from '@/Components/Common/Stack';
import { useAdapters } from '@/hooks/useAdapters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { BORDER_WIDTH, SCREEN_PADDING } from '@/theme/tokens';

import { AdjustableView } from './AdjustableView';
import { AngleDial } from './AngleDial';
import { AngleFeedback } from './AngleFeedback';
import { CircleCard } from './CircleCard';
import {
  getCirclePoint,
  isTickReached,
  normalizeDegrees,
  TICK_INTERVAL_DEGREES,
} from './circleGeometry';
import { formatNumber } from './formatNumber';
import { getDrawingHeight } from './getDrawingHeight';

const SIZE_LIMITS = { minHeight: 180, maxHeight: 340 };
/** At a font scale of 1. */
const CONTROLS_HEIGHT = 70;
const LEGEND_HEIGHT = 44;
const COARSE_ACTIONS = [
  {
    name: 'turnAnticlockwise',
    label: `Turn ${TICK_INTERVAL_DEGREES} degrees anticlockwise`,
    change: TICK_INTERVAL_DEGREES,
  },
  {
    name: 'turnClockwise',
    label: `Turn ${TICK_INTERVAL_DEGREES} degrees clockwise`,
    change: -TICK_INTERVAL_DEGREES,
  },
];

/** Where the angle would give the answer away, a screen reader hears the position instead. */
function describePoint(degrees, showsAngle) {
  if (showsAngle) return `${degrees} ${degrees === 1 ? 'degree' : 'degrees'}`;
  const { x, y } = getCirclePoint(degrees, 1);
  return `x ${formatNumber(x, 2)}, y ${formatNumber(-y, 2)}`;
}

function AngleReadout({ degrees, showsAngle }) {
  if (degrees !== undefined && showsAngle) {
    return (
      <AppText variant="title" isCentered style={styles.flexible}>
        {degrees}°
      </AppText>
    );
  }
  return (
    <AppText variant="secondary" color="textMuted" isCentered style={styles.flexible}>
      {degrees === undefined ? 'Drag the point or tap the circle' : 'Use the marks as a guide'}
    </AppText>
  );
}

/** The ±1° buttons, on either side of `children`, or below them with large text. */
function AngleControls({ onAdjust, children }) {
  const isLargeText = useIsLargeText();
  const buttonProps = { variant: 'secondary', style: isLargeText && styles.flexible };
  return (
    <Column gap="sm">
      {isLargeText && <Row>{children}</Row>}
      <Row gap="sm">
        <Button
          {...buttonProps}
          label="−1°"
          aria-label="Turn 1 degree clockwise"
          onPress={() => onAdjust(-1)}
        />
        {!isLargeText && children}
        <Button
          {...buttonProps}
          label="+1°"
          aria-label="Turn 1 degree anticlockwise"
          onPress={() => onAdjust(1)}
        />
      </Row>
    </Column>
  );
}

function AngleInput({ size, settledDegrees, showsAngle, onChange }) {
  const { haptics } = useAdapters();
  const [draggedDegrees, setDraggedDegrees] = useState();
  const chosenDegrees = draggedDegrees ?? settledDegrees;
  const degrees = chosenDegrees ?? 0;

  // These stay the same during a drag, so that only the readout renders again, and not the dial.
  const handleMove = useCallback(
    (fromDegrees, toDegrees) => {
      if (isTickReached(fromDegrees, toDegrees)) haptics.playTick();
      setDraggedDegrees(toDegrees);
    },
    [haptics],
  );
  const handleSettle = useCallback(
    (angleDegrees) => {
      setDraggedDegrees(undefined);
      if (angleDegrees !== settledDegrees) onChange({ angleDegrees });
    },
    [settledDegrees, onChange],
  );

  function adjustAngle(change) {
    const angleDegrees = normalizeDegrees(degrees + change);
    if (isTickReached(degrees, angleDegrees)) haptics.playTick();
    onChange({ angleDegrees });
  }

  return (
    <Column gap="md">
      <CircleCard
        leftEntry={{ label: 'cosine', color: 'info' }}
        rightEntry={{ label: 'sine', color: 'success' }}
      >
        <AdjustableView
          label="Point on the unit circle"
          value={{ min: 0, max: 359, now: degrees, text: describePoint(degrees, showsAngle) }}
          extraActions={COARSE_ACTIONS}
          onAdjust={adjustAngle}
        >
          <AngleDial
            size={size}
            degrees={settledDegrees ?? 0}
            onMove={handleMove}
            onSettle={handleSettle}
          />
        </AdjustableView>
      </CircleCard>
      <AngleControls onAdjust={adjustAngle}>
        <AngleReadout degrees={chosenDegrees} showsAngle={showsAngle} />
      </AngleControls>
    </Column>
  );
}

function useCircleSize(space) {
  const { width, fontScale } = useWindowDimensions();
  const legendHeight = useIsLargeText() ? LEGEND_HEIGHT * fontScale : 0;
  const controlsHeight = CONTROLS_HEIGHT * fontScale + legendHeight;
  const height = getDrawingHeight(space, { ...SIZE_LIMITS, controlsHeight, legendHeight });
  return Math.min(height, width - 2 * (SCREEN_PADDING + BORDER_WIDTH));
}

/** Calls `onChange` with `{ angleDegrees }` whenever the point comes to rest at a new angle. */
export function UnitCircleWidget({ question, answer, isRevealed, space, onChange }) {
  const size = useCircleSize(space);
  if (isRevealed) return <AngleFeedback question={question} answer={answer} size={size} />;
  return (
    <AngleInput
      size={size}
      settledDegrees={answer?.angleDegrees}
      showsAngle={question.params.showsAngle}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
