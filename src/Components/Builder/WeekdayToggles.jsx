import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Row } from '@/Components/Common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** @param {number[]} props.weekdays ISO weekdays: Monday is 1 */
export function WeekdayToggles({ weekdays, onChange }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();

  function renderToggle(name, index) {
    const weekday = index + 1;
    const isOn = weekdays.includes(weekday);
    return (
      <PressableArea
        key={weekday}
        role="checkbox"
        aria-checked={isOn}
        aria-label={name}
        onPress={() =>
          onChange(isOn ? weekdays.filter((day) => day !== weekday) : [...weekdays, weekday])
        }
        style={[
          isLargeText ? styles.wrappedToggle : styles.toggle,
          {
            borderRadius: RADII.small,
            backgroundColor: isOn ? colors.primary : colors.progressTrack,
          },
        ]}
      >
        <AppText variant="label" color={isOn ? 'buttonText' : 'textMuted'} isCentered>
          {name.slice(0, 2)}
        </AppText>
      </PressableArea>
    );
  }

  return (
    <Row gap="xs" wraps={isLargeText} role="group" aria-label="Weekdays">
      {WEEKDAY_NAMES.map(renderToggle)}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, minWidth: 0 },
  wrappedToggle: { width: '23%' },
});
