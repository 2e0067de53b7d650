import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { getCountryName } from '@/constants/countries';
import { useCurrentUser } from '@/hooks/useSession';
import { RADII, SPACING } from '@/theme/tokens';
import { formatRank } from '@/utils/formatRanking';
import { formatCount } from '@/utils/formatText';

import { describeRow, formatRowName, isSchoolRow } from './rowText';

function formatSchoolDetail({ studentCount, country, isCurrentUser }) {
  const origin = isCurrentUser ? 'Your school' : getCountryName(country);
  return `${formatCount(studentCount, 'student')} · ${origin}`;
}

/** A student or a school. `detail` replaces the second line. */
export function RankRow({ row, detail, isPinned }) {
  const { schoolName } = useCurrentUser();
  const secondLine = detail ?? (isSchoolRow(row) ? formatSchoolDetail(row) : schoolName);
  return (
    <Card
      role="group"
      accessible
      aria-label={describeRow(row, secondLine)}
      {...(row.isCurrentUser && { backgroundColor: 'primaryTint', borderColor: 'primary' })}
      style={styles.card}
      testID={isPinned ? 'pinned-row' : undefined}
    >
      <Row>
        <AppText variant="subheading" color="textMuted" isCentered style={styles.rank}>
          {row.rank ? formatRank(row.rank) : '–'}
        </AppText>
        {!isSchoolRow(row) && <Avatar name={row.name} size={38} />}
        <Column isFlexible>
          <AppText variant="subheading" numberOfLines={isSchoolRow(row) && !isPinned ? 2 : 1}>
            {formatRowName(row)}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {secondLine}
          </AppText>
        </Column>
        <AppText variant="subheading">
          {isSchoolRow(row) ? row.points.toFixed(1) : row.points}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: SPACING.sm + 2,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
  },
  rank: { minWidth: SPACING.xxl },
});
