import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/Components/Common/Badge';
import { Card } from '@/Components/Common/Card';
import { IconButton } from '@/Components/Common/IconButton';
import { Row } from '@/Components/Common/Stack';
import { useAdapters } from '@/hooks/useAdapters';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AdjustableView } from './AdjustableView';
import { formatNumber } from './formatNumber';
import { getDrawingHeight } from './getDrawingHeight';
import { getSecantGradient, getTangentGradient, listSteps } from './secantGeometry';
import { SecantPlot } from './SecantPlot';

const HEIGHT_LIMITS = { minHeight: 160, maxHeight: 250, controlsHeight: 96, legendHeight: 40 };
const DECIMAL_COUNT = 3;

/** A curve can be undefined at a single point that validation did not sample. */
const listDefinedSteps = (secant) =>
  listSteps(secant.maxStep).filter((step) => Number.isFinite(getSecantGradient(secant, step)));

/** Lets the student explore secants. The answer is one of the question's options. */
export function SecantWidget({ question, isRevealed, space }) {
  const { secant } = question.params;
  const colors = useColors();
  const { haptics } = useAdapters();
  const [plotWidth, setPlotWidth] = useState(0);
  const steps = listDefinedSteps(secant);
  const lastIndex = steps.length - 1;
  const [stepIndex, setStepIndex] = useState(lastIndex);
  const step = steps[stepIndex];
  const stepText = formatNumber(step, DECIMAL_COUNT);
  const gradientText = formatNumber(getSecantGradient(secant, step), DECIMAL_COUNT);
  const plotHeight = getDrawingHeight(space, HEIGHT_LIMITS);

  function selectStep(sliderValue) {
    const index = Math.min(Math.max(Math.round(sliderValue), 0), lastIndex);
    if (Math.sign(steps[index]) !== Math.sign(step)) haptics.playTick();
    setStepIndex(index);
  }
  const adjustStep = (change) => selectStep(stepIndex + change);

  return (
    <Card style={styles.card}>
      {isRevealed && (
        <Badge
          label={`Tangent gradient ${formatNumber(getTangentGradient(secant), DECIMAL_COUNT)}`}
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
            step={step}
            showsTangent={isRevealed}
            width={plotWidth}
            height={plotHeight}
          />
        )}
      </View>
      <Row wraps style={styles.readouts}>
        <Badge label={`h = ${stepText}`} tone="info" style={styles.readout} />
        <Badge label={`Secant gradient ${gradientText}`} tone="primary" style={styles.readout} />
      </Row>
      <Row style={styles.controls}>
        <IconButton icon="remove" label="Decrease h" onPress={() => adjustStep(-1)} />
        <AdjustableView
          label="h"
          value={{
            min: 0,
            max: lastIndex,
            now: stepIndex,
            text: `${stepText}, secant gradient ${gradientText}`,
          }}
          style={styles.sliderArea}
          onAdjust={adjustStep}
        >
          <View style={[styles.zeroMark, { backgroundColor: colors.textMuted }]} />
          <View aria-hidden>
            <Slider
              testID="step-slider"
              value={stepIndex}
              minimumValue={0}
              maximumValue={lastIndex}
              step={1}
              tapToSeek
              minimumTrackTintColor={colors.info}
              maximumTrackTintColor={colors.info}
              thumbTintColor={colors.info}
              style={styles.slider}
              onValueChange={selectStep}
            />
          </View>
        </AdjustableView>
        <IconButton icon="add" label="Increase h" onPress={() => adjustStep(1)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingBottom: 0, gap: SPACING.xs },
  tangentBadge: { alignSelf: 'center' },
  plot: { overflow: 'hidden' },
  readouts: { justifyContent: 'space-between', gap: 0 },
  readout: { paddingHorizontal: SPACING.sm },
  controls: { gap: 0 },
  sliderArea: { flex: 1, justifyContent: 'center' },
  slider: { height: MIN_TARGET_SIZE },
  zeroMark: { position: 'absolute', alignSelf: 'center', width: 2, height: 18, borderRadius: 1 },
});
