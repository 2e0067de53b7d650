import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { PressableSurface } from './PressableSurface';
import { Row } from './Stack';

const VARIANTS = {
  primary: { backgroundColor: 'primary', borderColor: 'primaryBorder', color: 'buttonText' },
  secondary: { backgroundColor: 'cardBackground', borderColor: 'border', color: 'text' },
  danger: { backgroundColor: 'dangerTint', borderColor: 'danger', color: 'danger' },
  disabled: { backgroundColor: 'progressTrack', borderColor: 'border', color: 'textMuted' },
  link: { color: 'primaryText' },
};

/**
 * The app's one button. It cannot be pressed again while `isLoading`.
 * @param {'primary' | 'secondary' | 'danger' | 'link'} [props.variant]
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  ...props
}) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isLink = variant === 'link';
  const { color, ...surfaceColors } = VARIANTS[isDisabled && !isLink ? 'disabled' : variant];
  const pressProps = {
    'aria-label': label,
    'aria-busy': isLoading,
    disabled: isDisabled || isLoading,
    ...props,
  };
  const content = (
    <Row gap="sm" style={styles.content}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={color} size={isLink ? 16 : 20} />
      )}
      <AppText
        variant={isLink ? 'label' : 'subheading'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Row>
  );
  if (isLink) return <PressableArea {...pressProps}>{content}</PressableArea>;
  return (
    <PressableSurface
      {...surfaceColors}
      faceStyle={[styles.face, isLargeText && styles.compactFace]}
      {...pressProps}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  compactFace: { paddingHorizontal: SPACING.md },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
