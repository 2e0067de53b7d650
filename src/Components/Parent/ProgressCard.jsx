import { BRAND_COLORS, PALETTES } from '@secantly/domain/design/palettes.js';
import { StyleSheet, Text, View } from 'react-native';

import { Logo } from '@/Components/Common/Logo';
import { formatLevel } from '@/Components/Progress/LevelBadge';
import { FONTS } from '@/theme/typography';
import { isMastered } from '@/utils/conceptSummaries';

import { CARD_HEIGHT, CARD_WIDTH, ProgressCardArtwork } from './ProgressCardArtwork';

const COLORS = PALETTES.light;
const SHORT_NAME_LENGTH = 10;

/** The card is a picture, so it ignores the phone's text size and colour scheme. */
function CardText(props) {
  return <Text allowFontScaling={false} {...props} />;
}

/** @param {ReturnType<import('@/utils/progressCardContent').getProgressCardContent>} props.content */
export function ProgressCard({ ref, content, width }) {
  const { name, weekLabel, headline, statistics, highlights } = content;
  const scale = width / CARD_WIDTH;
  const styles = createStyles(scale);
  return (
    // Android can capture only a view that is not collapsed, and needs an opaque background.
    <View ref={ref} collapsable={false} style={styles.card}>
      <ProgressCardArtwork scale={scale} />
      <View style={styles.masthead}>
        <Logo size={26 * scale} />
        <CardText style={styles.brand}>Secantly</CardText>
        <CardText style={styles.week}>{weekLabel}</CardText>
      </View>
      <View style={styles.hero}>
        <CardText
          numberOfLines={3}
          style={name.length > SHORT_NAME_LENGTH ? styles.longName : styles.name}
        >
          {name}
        </CardText>
        <CardText style={styles.headline}>{headline}</CardText>
      </View>
      <View style={styles.panel}>
        <View style={styles.statistics}>
          {statistics.map(({ value, label }) => (
            <View key={label} accessible style={styles.statistic}>
              <CardText style={styles.value}>{value}</CardText>
              <CardText style={styles.label}>{label}</CardText>
            </View>
          ))}
        </View>
        {highlights.map((concept) => (
          <View key={concept.conceptId} accessible style={styles.highlight}>
            <CardText numberOfLines={2} style={styles.title}>
              {concept.title}
            </CardText>
            <CardText style={[styles.level, isMastered(concept) && { color: COLORS.success }]}>
              {formatLevel(concept.level)}
            </CardText>
          </View>
        ))}
      </View>
    </View>
  );
}

function createStyles(scale) {
  const createFont = (fontFamily, size, color) => ({
    fontFamily,
    fontSize: size * scale,
    lineHeight: size * 1.25 * scale,
    color,
  });
  const { foreground, gradientEnd } = BRAND_COLORS;
  return StyleSheet.create({
    card: {
      width: Math.round(CARD_WIDTH * scale),
      height: Math.floor(CARD_HEIGHT * scale),
      padding: 16 * scale,
      backgroundColor: gradientEnd,
    },
    masthead: { flexDirection: 'row', alignItems: 'center', gap: 6 * scale },
    brand: { ...createFont(FONTS.display, 15, foreground), flex: 1 },
    week: createFont(FONTS.bold, 11, foreground),
    hero: {
      width: 216 * scale,
      height: 140 * scale,
      justifyContent: 'center',
      marginLeft: 4 * scale,
    },
    name: createFont(FONTS.display, 36, foreground),
    longName: createFont(FONTS.display, 19, foreground),
    headline: createFont(FONTS.heading, 17, foreground),
    panel: {
      marginTop: 'auto',
      paddingHorizontal: 14 * scale,
      borderRadius: 18 * scale,
      backgroundColor: COLORS.background,
    },
    statistics: { height: 88 * scale, flexDirection: 'row', alignItems: 'center' },
    statistic: { flex: 1, alignItems: 'center' },
    value: createFont(FONTS.display, 27, COLORS.primary),
    label: { ...createFont(FONTS.body, 11, COLORS.textMuted), textAlign: 'center' },
    highlight: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8 * scale,
      height: 35 * scale,
      borderTopWidth: 1,
      borderColor: COLORS.border,
    },
    title: { ...createFont(FONTS.bold, 12, COLORS.text), flex: 1 },
    level: createFont(FONTS.heading, 12, COLORS.primaryText),
  });
}
