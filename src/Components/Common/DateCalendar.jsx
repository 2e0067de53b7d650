import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressableArea } from './PressableArea';
import { Column, Row } from './Stack';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;

function listWeeks(month) {
  const interval = { start: month, end: endOfMonth(month) };
  return eachWeekOfInterval(interval, { weekStartsOn: MONDAY }).map((monday) =>
    WEEKDAY_INITIALS.map((_, index) => addDays(monday, index)),
  );
}

function MonthHeader({ month, onChange }) {
  const moveBy = (monthCount) => onChange(addMonths(month, monthCount));
  return (
    <>
      <Row>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => moveBy(-1)} />
        <AppText variant="subheading" isCentered style={styles.flexible}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => moveBy(1)} />
      </Row>
      <Row style={styles.week} aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText
            key={index}
            variant="smallLabel"
            color="textMuted"
            isCentered
            style={styles.flexible}
          >
            {initial}
          </AppText>
        ))}
      </Row>
    </>
  );
}

function Day({ day, value, minDate, maxDate, onChange }) {
  const colors = useColors();
  const date = format(day, 'yyyy-MM-dd');
  const isSelected = date === value;
  const isDisabled = date < minDate || date > maxDate;
  const restingColor = isToday(day) ? 'primaryText' : 'text';
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={format(day, 'EEEE d MMMM yyyy')}
      disabled={isDisabled}
      onPress={() => onChange(date)}
      style={[
        styles.day,
        isToday(day) && { backgroundColor: colors.primaryTint },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant={isDisabled ? 'body' : 'bodyBold'}
        color={isSelected ? 'buttonText' : restingColor}
        maxFontSizeMultiplier={1.4}
        isCentered
      >
        {day.getDate()}
      </AppText>
    </PressableArea>
  );
}

/** A month view that selects one date. Every date is `YYYY-MM-DD`, and both limits are optional. */
export function DateCalendar({ value, minDate, maxDate, onChange }) {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const dayProps = { value, minDate, maxDate, onChange };
  return (
    <Column>
      <MonthHeader month={month} onChange={setMonth} />
      {listWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) =>
            isSameMonth(day, month) ? (
              <Day key={dayIndex} day={day} {...dayProps} />
            ) : (
              <View key={dayIndex} style={styles.flexible} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  week: { gap: 0 },
  day: { flex: 1, minWidth: 0, borderRadius: RADII.small },
});
