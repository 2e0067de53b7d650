import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Row } from '@/Components/Common/Stack';
import { RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

/** @param {{ value: unknown, text: string, label: string, isOn: boolean }[]} props.toggles */
export function ToggleRow({ label, toggles, onToggle }) {
  const colors = useColors();
  return (
    <Row gap="xs" role="group" aria-label={label}>
      {toggles.map((toggle) => (
        <PressableArea
          key={toggle.value}
          role="checkbox"
          aria-checked={toggle.isOn}
          aria-label={toggle.label}
          onPress={() => onToggle(toggle.value)}
          style={[
            styles.toggle,
            { backgroundColor: toggle.isOn ? colors.primary : colors.progressTrack },
          ]}
        >
          <AppText
            variant="label"
            color={toggle.isOn ? 'buttonText' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {toggle.text}
          </AppText>
        </PressableArea>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, minWidth: 0, borderRadius: RADII.small },
});
