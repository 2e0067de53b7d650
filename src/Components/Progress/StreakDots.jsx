import { STREAK_TO_LEVEL_UP } from '@secantly/domain/rules/levels.js';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/Components/Common/Stack';
import { BORDER_WIDTH, RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { PopOnChange } from './PopOnChange';

export function StreakDots({ count, name = 'Streak' }) {
  const colors = useColors();
  return (
    <Row gap="xs" role="img" accessible aria-label={`${name} ${count} of ${STREAK_TO_LEVEL_UP}`}>
      {Array.from({ length: STREAK_TO_LEVEL_UP }, (_, index) => (
        <PopOnChange key={index} value={index < count} scale={1.5}>
          <View
            style={[
              styles.dot,
              index < count
                ? { backgroundColor: colors.success, borderColor: colors.success }
                : { borderColor: colors.border },
            ]}
          />
        </PopOnChange>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 13, height: 13, borderRadius: RADII.pill, borderWidth: BORDER_WIDTH },
});
