import { BRAND_COLORS } from '@secantly/domain/design/palettes.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The card's size in its own units. */
export const CARD_WIDTH = 320;
export const CARD_HEIGHT = 440;

const CURVE = 'M0 214C130 214 262 204 292 80';
const GRID = 'M40 0v440M100 0v440M160 0v440M220 0v440M280 0v440M0 50h320M0 110h320M0 170h320';
const STAR = 'M0-17l5 10.5 11.5 1.6-8.4 8 2.1 11.4L0 9l-10.2 5.5 2.1-11.4-8.4-8L-5-6.5z';
const CURVE_POINTS = [
  [96, 211.2],
  [186.7, 194.6],
  [249.4, 157.4],
];

/** A curve that rises to a star, on graph paper. */
export function ProgressCardArtwork({ scale }) {
  const { gradientStart, gradientEnd, foreground, secant } = BRAND_COLORS;
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg
        width={CARD_WIDTH * scale}
        height={CARD_HEIGHT * scale}
        viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id="background" x1={0} y1={0} x2={0.5} y2={1}>
            <Stop offset={0} stopColor={gradientStart} />
            <Stop offset={0.7} stopColor={gradientEnd} />
          </LinearGradient>
          <LinearGradient id="area" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.3} stopColor={secant} stopOpacity={0.22} />
            <Stop offset={1} stopColor={secant} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={CARD_WIDTH} height={CARD_HEIGHT} fill="url(#background)" />
        <Path d={GRID} stroke={foreground} strokeOpacity={0.07} />
        <Path d={`${CURVE}V260H0z`} fill="url(#area)" />
        <Path d={CURVE} fill="none" stroke={secant} strokeWidth={4} />
        {CURVE_POINTS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5.5}
            fill={gradientEnd}
            stroke={secant}
            strokeWidth={3}
          />
        ))}
        <Circle cx={292} cy={76} r={23} fill={secant} fillOpacity={0.2} />
        <Path d={STAR} transform="translate(292 76)" fill={secant} />
      </Svg>
    </View>
  );
}
