import { BRAND_COLORS } from '@secantly/domain/design/palettes.js';
import { Switch } from 'react-native';

import { useColors } from '@/theme/useColors';

import { ListCard } from './ListCard';

export function SwitchCard({ title, isOn, onChange, isDisabled, ...props }) {
  const colors = useColors();
  return (
    <ListCard
      title={title}
      trailing={
        <Switch
          // The native switch does not map `aria-label`.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.border }}
          thumbColor={isOn ? BRAND_COLORS.foreground : colors.textMuted}
          activeThumbColor={BRAND_COLORS.foreground}
        />
      }
      {...props}
    />
  );
}
