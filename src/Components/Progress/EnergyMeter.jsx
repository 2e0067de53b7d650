import { MAX_ENERGY } from '@secantly/domain/rules/energy.js';

import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { Icon } from '@/Components/Common/Icon';
import { useEnergy } from '@/hooks/useProgress';

import { PopOnChange } from './PopOnChange';
import { ProgressRing } from './ProgressRing';

const formatEnergyLabel = ({ balance, isUnlimited }) =>
  isUnlimited ? 'Unlimited energy' : `Energy ${balance} of ${MAX_ENERGY}`;

export function EnergyMeter() {
  const energy = useEnergy();
  const { balance, isUnlimited } = energy;
  return (
    <ProgressRing
      share={isUnlimited ? 1 : balance / MAX_ENERGY}
      color="energy"
      size={72}
      strokeWidth={7}
      label={formatEnergyLabel(energy)}
    >
      <Icon name="flash" size={18} color="energy" />
      <AppText variant={isUnlimited ? 'heading' : 'label'} allowFontScaling={false}>
        {isUnlimited ? '∞' : `${balance}/${MAX_ENERGY}`}
      </AppText>
    </ProgressRing>
  );
}

export function EnergyBadge() {
  const energy = useEnergy();
  const label = energy.isUnlimited ? '∞' : String(energy.balance);
  return (
    <PopOnChange value={label}>
      <Badge
        tone="energy"
        icon="flash"
        label={label}
        role="img"
        accessible
        aria-label={formatEnergyLabel(energy)}
      />
    </PopOnChange>
  );
}
