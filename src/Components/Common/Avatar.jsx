import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';

const AVATAR_TONES = ['info', 'success', 'energy', 'danger', 'primary'];

/** The name's first letter, on a tint that is always the same for that name. */
export function Avatar({ name, size = 40 }) {
  const colors = useColors();
  const characters = [...name];
  const codeSum = characters.reduce((sum, character) => sum + character.codePointAt(0), 0);
  const { foreground, background } = TONES[AVATAR_TONES[codeSum % AVATAR_TONES.length]];
  return (
    <View
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
      aria-hidden
    >
      <AppText
        variant={size >= 60 ? 'title' : 'subheading'}
        color={foreground}
        allowFontScaling={false}
      >
        {characters[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
