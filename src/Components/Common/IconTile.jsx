import { Platform, StyleSheet, View } from 'react-native';

import { RADII, TONES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted square with an `icon` or a mathematical `symbol`. */
export function IconTile({ icon, symbol, tone = 'primary' }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]} aria-hidden>
      {icon ? (
        <Icon name={icon} size={22} color={foreground} />
      ) : (
        <AppText color={foreground} allowFontScaling={false} style={styles.symbol}>
          {symbol}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    borderRadius: RADII.small + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: {
    fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
    fontSize: 22,
    fontStyle: 'italic',
    lineHeight: 30,
    paddingHorizontal: 4,
  },
});
