import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/Components/Common/Badge';
import { Card } from '@/Components/Common/Card';
import { SPACING } from '@/theme/tokens';

import { formatNumber } from './formatNumber';
import { getDrawingHeight } from './getDrawingHeight';
import { SecantControls } from './SecantControls';
import {
  getSecantGradient,
  getTangentGradient,
  listSteps,
  READOUT_DECIMAL_COUNT,
} from './secantGeometry';
import { SecantPlot } from './SecantPlot';

const HEIGHT_LIMITS = { minHeight: 160, maxHeight: 250, controlsHeight: 96, legendHeight: 42 };
/** The plot takes the height of the omitted controls. */
const OBSCURED_HEIGHT_LIMITS = {
  ...HEIGHT_LIMITS,
  maxHeight: HEIGHT_LIMITS.maxHeight + HEIGHT_LIMITS.controlsHeight,
};

/** A curve can be undefined at a single point that validation did not sample. */
const listDefinedSteps = (secant) =>
  listSteps(secant.maxStep).filter((step) => Number.isFinite(getSecantGradient(secant, step)));

/**
 * Lets the student explore secants. The answer is one of the question's options.
 * @param {boolean} props.isObscured omits the controls, so that the card fits above a sheet
 */
export function SecantWidget({ question, isRevealed, isObscured, space }) {
  const { secant } = question.params;
  const [plotWidth, setPlotWidth] = useState(0);
  const steps = listDefinedSteps(secant);
  const [stepIndex, setStepIndex] = useState(steps.length - 1);
  const plotHeight = getDrawingHeight(space, isObscured ? OBSCURED_HEIGHT_LIMITS : HEIGHT_LIMITS);

  return (
    <Card style={styles.card}>
      {isRevealed && (
        <Badge
          label={`Tangent gradient ${formatNumber(getTangentGradient(secant), READOUT_DECIMAL_COUNT)}`}
          tone="success"
          style={styles.tangentBadge}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={`Graph of the curve and its secant${isRevealed ? ' and tangent' : ''} at x = ${formatNumber(secant.x, 2)}`}
        style={[styles.plot, { height: plotHeight }]}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        {plotWidth > 0 && (
          <SecantPlot
            secant={secant}
            step={steps[stepIndex]}
            showsTangent={isRevealed}
            width={plotWidth}
            height={plotHeight}
          />
        )}
      </View>
      {!isObscured && (
        <SecantControls
          secant={secant}
          steps={steps}
          stepIndex={stepIndex}
          onStepIndexChange={setStepIndex}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingBottom: 0, gap: SPACING.xs },
  tangentBadge: { alignSelf: 'center' },
  plot: { overflow: 'hidden' },
});
