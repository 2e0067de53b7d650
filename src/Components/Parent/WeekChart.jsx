import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { formatCount } from '@/utils/formatText';

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 6;
/** Keeps a week of a few minutes from filling the chart. */
const MIN_SCALE_MINUTES = 15;

function DayBar({ day: { date, minutes }, scaleMinutes, isToday }) {
  const colors = useColors();
  const dayName = format(parseISO(date), 'EEEE');
  const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * minutes) / scaleMinutes;
  const label = `${isToday ? 'Today' : dayName}, ${formatCount(minutes, 'minute')}`;
  return (
    <Column gap="xs" isFlexible isCentered role="img" accessible aria-label={label}>
      {minutes > 0 && (
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2}>
          {minutes}
        </AppText>
      )}
      <View
        style={[
          styles.bar,
          { height, backgroundColor: colors[minutes > 0 ? 'info' : 'progressTrack'] },
        ]}
      />
      <AppText
        variant="label"
        color={isToday ? 'primaryText' : 'textMuted'}
        maxFontSizeMultiplier={1.2}
        style={isToday && styles.today}
      >
        {dayName[0]}
      </AppText>
    </Column>
  );
}

export function WeekChart({ days, localDate }) {
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        Minutes by day
      </AppText>
      <Row gap="sm" style={styles.bars}>
        {days.map((day) => (
          <DayBar
            key={day.date}
            day={day}
            scaleMinutes={scaleMinutes}
            isToday={day.date === localDate}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  bars: { alignItems: 'flex-end' },
  bar: { alignSelf: 'stretch', borderRadius: SPACING.sm },
  today: { textDecorationLine: 'underline' },
});
