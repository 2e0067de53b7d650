import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Icon } from '@/Components/Common/Icon';
import { Column, Row } from '@/Components/Common/Stack';
import { RADII, SPACING, TONES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { describeRow, formatRowName, formatRowPoints } from './rowText';

const PODIUM_SIZE = 3;
const STEPS_BY_RANK = {
  1: { tone: 'energy', height: 88 },
  2: { tone: 'info', height: 66 },
  3: { tone: 'primary', height: 48 },
};

/** The podium shows only once three rows have points, and its columns cannot hold large text. */
export function splitPodiumRows(rows, isLargeText) {
  const podiumSize = !isLargeText && rows[PODIUM_SIZE - 1]?.points > 0 ? PODIUM_SIZE : 0;
  return { podiumRows: rows.slice(0, podiumSize), listRows: rows.slice(podiumSize) };
}

function PodiumStep({ row }) {
  const colors = useColors();
  const { tone, height } = STEPS_BY_RANK[row.rank];
  const { foreground, background } = TONES[tone];
  return (
    <Column isFlexible isCentered role="group" accessible aria-label={describeRow(row)}>
      {row.rank === 1 && <Icon name="trophy" size={24} color="energy" />}
      <Avatar name={row.name} size={52} />
      <AppText
        variant={row.name.length > 12 ? 'label' : 'subheading'}
        color={row.isCurrentUser ? 'primaryText' : 'text'}
        isCentered
        numberOfLines={3}
        style={styles.name}
      >
        {formatRowName(row)}
      </AppText>
      <AppText variant="secondary" color="textMuted" isCentered>
        {formatRowPoints(row)}
      </AppText>
      <View style={[styles.step, { height, backgroundColor: colors[background] }]}>
        <AppText variant="title" color={foreground} allowFontScaling={false} isCentered>
          {row.rank}
        </AppText>
      </View>
    </Column>
  );
}

/** The top three rows. Equal ranks stand at the same height. */
export function Podium({ rows: [first, second, third] }) {
  return (
    <Row gap="sm" style={styles.podium}>
      {[second, first, third].map((row) => (
        <PodiumStep key={row.id} row={row} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end' },
  name: { alignSelf: 'stretch', marginTop: SPACING.xs },
  step: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginTop: SPACING.xs,
    borderRadius: SPACING.xs,
    borderTopLeftRadius: RADII.control,
    borderTopRightRadius: RADII.control,
  },
});
