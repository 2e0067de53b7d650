import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { BORDER_WIDTH, RADII, SPACING } from '@/theme/tokens';
import { FONTS, MAX_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** Inside a sheet, pass `InputComponent={BottomSheetTextInput}` so that the sheet follows the keyboard. */
export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  errorMessage,
  isSecret,
  InputComponent = TextInput,
  onBlur,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.border;
  useAnnouncement(errorMessage);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <Row
        gap="sm"
        style={[
          styles.box,
          isSecret && styles.boxWithButton,
          {
            backgroundColor: colors.cardBackground,
            borderColor: errorMessage ? colors.danger : restingBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} />}
        <InputComponent
          aria-label={label}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, { color: colors.text }, style]}
          {...inputProps}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      {errorMessage ? (
        <AppText variant="label" color="danger" role="alert">
          {errorMessage}
        </AppText>
      ) : (
        hint && (
          <AppText variant="secondary" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 14,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.control,
  },
  boxWithButton: { paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.body,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
