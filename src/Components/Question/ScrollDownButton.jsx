import { StyleSheet } from 'react-native';

import { Icon } from '@/Components/Common/Icon';
import { PressableSurface } from '@/Components/Common/PressableSurface';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/theme/tokens';

/** Floats over a question that continues below the screen, since a drag on a widget does not scroll. */
export function ScrollDownButton({ onPress }) {
  return (
    <PressableSurface
      aria-label="Scroll down"
      backgroundColor="primaryTint"
      borderColor="primary"
      borderRadius={RADII.pill}
      style={styles.button}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <Icon name="arrow-down" color="primaryText" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  face: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
