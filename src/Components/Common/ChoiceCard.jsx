import { Icon } from './Icon';
import { ListCard } from './ListCard';

const INDICATORS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

/** A `ListCard` that is one choice of a group. `role` is `radio` or `checkbox`. */
export function ChoiceCard({ isSelected, role = 'radio', ...props }) {
  const indicator = (
    <Icon
      name={INDICATORS[role][isSelected ? 'on' : 'off']}
      size={24}
      color={isSelected ? 'primary' : 'textMuted'}
    />
  );
  return (
    <ListCard
      role={role}
      aria-checked={isSelected}
      backgroundColor={isSelected ? 'primaryTint' : 'cardBackground'}
      borderColor={isSelected ? 'primary' : 'border'}
      leading={indicator}
      trailing={props.icon || props.symbol ? indicator : null}
      {...props}
    />
  );
}
