import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressableArea } from './PressableArea';
import { Column, Row } from './Stack';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function MonthHeader({ month, addMonth }) {
  return (
    <Column>
      <Row>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <AppText variant="subheading" isCentered style={styles.flexible}>
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </Row>
      <Row style={styles.weekdays} aria-hidden>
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
    </Column>
  );
}

function Day({ date, state, marking, onPress }) {
  const colors = useColors();
  const isSelected = Boolean(marking?.selected);
  const restingColor = state === 'today' ? 'primaryText' : 'text';
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={format(parseISO(date.dateString), 'EEEE d MMMM yyyy')}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        state === 'today' && { backgroundColor: colors.primaryTint },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant={state === 'disabled' ? 'body' : 'bodyBold'}
        color={isSelected ? 'buttonText' : restingColor}
        maxFontSizeMultiplier={1.4}
        isCentered
      >
        {date.day}
      </AppText>
    </PressableArea>
  );
}

/** A month view that selects one date. Every date is `YYYY-MM-DD`. */
export function DateCalendar({ value, minDate, maxDate, onChange }) {
  return (
    <Calendar
      current={value}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={{ [value]: { selected: true } }}
      onDayPress={({ dateString }) => onChange(dateString)}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={Day}
      theme={THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  flexible: { flex: 1 },
  weekdays: { gap: 0 },
  day: { minWidth: 0, alignSelf: 'stretch', borderRadius: RADII.small },
});
