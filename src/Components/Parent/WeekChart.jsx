import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { Column, Row } from '@/Components/Common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { formatCount } from '@/utils/formatText';

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 6;
/** Keeps a week of a few minutes from filling the chart. */
const MIN_SCALE_MINUTES = 15;

const formatDay = ({ date }, pattern) => format(parseISO(date), pattern);

function DayLabel({ day, pattern, isToday }) {
  return (
    <AppText
      variant="label"
      color={isToday ? 'primaryText' : 'textMuted'}
      style={isToday && styles.today}
    >
      {formatDay(day, pattern)}
    </AppText>
  );
}

function VerticalBar({ day, share, isToday, ...props }) {
  const colors = useColors();
  const height = MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * share;
  return (
    <Column gap="xs" isFlexible isCentered {...props}>
      {day.minutes > 0 && (
        <AppText variant="secondary" color="textMuted">
          {day.minutes}
        </AppText>
      )}
      <View
        style={[
          styles.bar,
          { height, backgroundColor: colors[day.minutes > 0 ? 'info' : 'progressTrack'] },
        ]}
      />
      <DayLabel day={day} pattern="EEEEE" isToday={isToday} />
    </Column>
  );
}

function HorizontalBar({ day, share, isToday, ...props }) {
  return (
    <Column {...props}>
      <Row style={styles.spread}>
        <DayLabel day={day} pattern="EEE" isToday={isToday} />
        <AppText variant="secondary">{day.minutes}</AppText>
      </Row>
      <ProgressBar parts={[{ share, color: 'info' }]} />
    </Column>
  );
}

export function WeekChart({ days, localDate }) {
  const isLargeText = useIsLargeText();
  const maxMinutes = Math.max(...days.map(({ minutes }) => minutes));
  const Bar = isLargeText ? HorizontalBar : VerticalBar;
  const bars = days.map((day) => {
    const isToday = day.date === localDate;
    return (
      <Bar
        key={day.date}
        day={day}
        share={day.minutes / Math.max(maxMinutes, MIN_SCALE_MINUTES)}
        isToday={isToday}
        role="img"
        accessible
        aria-label={`${isToday ? 'Today' : formatDay(day, 'EEEE')}, ${formatCount(day.minutes, 'minute')}`}
      />
    );
  });
  return (
    <Card style={styles.card}>
      <Row gap="xs" wraps style={styles.spread}>
        <AppText variant="caption" color="textMuted">
          Minutes by day
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {`${formatDay(days[0], 'd MMM')} – ${formatDay(days.at(-1), 'd MMM')}`}
        </AppText>
      </Row>
      {maxMinutes === 0 && (
        <AppText color="textMuted">No minutes yet this week. Each week starts on Monday.</AppText>
      )}
      {isLargeText ? (
        bars
      ) : (
        <Row gap="sm" style={styles.bars}>
          {bars}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  spread: { justifyContent: 'space-between' },
  bars: { alignItems: 'flex-end' },
  bar: { alignSelf: 'stretch', borderRadius: SPACING.sm },
  today: { textDecorationLine: 'underline' },
});
