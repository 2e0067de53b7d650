import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { getCountryName } from '@/constants/countries';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useCurrentUser } from '@/hooks/useSession';
import { RADII, SPACING } from '@/theme/tokens';
import { formatRank } from '@/utils/formatRanking';
import { formatCount } from '@/utils/formatText';

import { describeRow, formatPoints, formatRowName, formatRowPoints, isSchoolRow } from './rowText';

function formatSchoolDetail({ studentCount, country, isCurrentUser }) {
  const origin = isCurrentUser ? 'Your school' : getCountryName(country);
  return `${formatCount(studentCount, 'student')} · ${origin}`;
}

/** A student or a school. `detail` replaces the second line, which holds the points with large text. */
export function RankRow({ row, detail, isPinned }) {
  const { schoolName } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const secondLine = detail ?? (isSchoolRow(row) ? formatSchoolDetail(row) : schoolName);
  const nameLineCount = isLargeText || (isSchoolRow(row) && !isPinned) ? 2 : 1;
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
        {!isLargeText && !isSchoolRow(row) && <Avatar name={row.name} size={38} />}
        <Column isFlexible>
          <AppText variant="subheading" numberOfLines={nameLineCount}>
            {formatRowName(row)}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {isLargeText ? formatRowPoints(row) : secondLine}
          </AppText>
        </Column>
        {!isLargeText && <AppText variant="subheading">{formatPoints(row)}</AppText>}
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
