import { StyleSheet, TextInput } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADII } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

/** A whole number with − and + buttons. A typed value can be out of range, for the form to report. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  InputComponent = TextInput,
}) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const changeBy = (amount) => onChange(Math.min(max, Math.max(min, value + amount)));
  return (
    <Row wraps={isLargeText}>
      <AppText variant="bodyBold" style={styles.label} aria-hidden>
        {label}
      </AppText>
      <Row
        style={[styles.box, { backgroundColor: colors.cardBackground, borderColor: colors.border }]}
      >
        <IconButton
          icon="remove"
          color="primaryText"
          label={`Decrease: ${label}`}
          disabled={value <= min}
          onPress={() => changeBy(-step)}
        />
        <InputComponent
          aria-label={label}
          value={String(value)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          inputMode="numeric"
          // The number pad of iOS has no return key, and this adds a Done button above it.
          returnKeyType="done"
          maxLength={String(max).length}
          maxFontSizeMultiplier={1.4}
          selectTextOnFocus
          style={[styles.input, { color: colors.text }]}
        />
        <IconButton
          icon="add"
          color="primaryText"
          label={`Increase: ${label}`}
          disabled={value >= max}
          onPress={() => changeBy(step)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  box: { gap: 0, borderWidth: BORDER_WIDTH, borderRadius: RADII.control },
  input: {
    width: 48,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.heading,
    fontSize: 16,
    textAlign: 'center',
  },
});
