import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/Components/Common/Badge';
import { IconButton } from '@/Components/Common/IconButton';
import { Row } from '@/Components/Common/Stack';
import { useAdapters } from '@/hooks/useAdapters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AdjustableView } from './AdjustableView';
import { formatNumber } from './formatNumber';
import { getSecantGradient, READOUT_DECIMAL_COUNT } from './secantGeometry';

/** The slider that selects h among `steps`, below readouts of h and of the secant's gradient. */
export function SecantControls({ secant, steps, stepIndex, onStepIndexChange }) {
  const colors = useColors();
  const { haptics } = useAdapters();
  const isLargeText = useIsLargeText();
  const lastIndex = steps.length - 1;
  const step = steps[stepIndex];
  const stepText = formatNumber(step, READOUT_DECIMAL_COUNT);
  const gradientText = formatNumber(getSecantGradient(secant, step), READOUT_DECIMAL_COUNT);

  function selectStep(sliderValue) {
    const index = Math.min(Math.max(Math.round(sliderValue), 0), lastIndex);
    if (Math.sign(steps[index]) !== Math.sign(step)) haptics.playTick();
    onStepIndexChange(index);
  }
  const adjustStep = (change) => selectStep(stepIndex + change);

  return (
    <>
      <Row wraps={!isLargeText} style={isLargeText ? styles.stackedReadouts : styles.readouts}>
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
    </>
  );
}

const styles = StyleSheet.create({
  readouts: { justifyContent: 'space-between', gap: 0 },
  stackedReadouts: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
  readout: { paddingHorizontal: SPACING.sm },
  controls: { gap: 0 },
  sliderArea: { flex: 1, justifyContent: 'center' },
  slider: { height: MIN_TARGET_SIZE },
  zeroMark: { position: 'absolute', alignSelf: 'center', width: 2, height: 18, borderRadius: 1 },
});
