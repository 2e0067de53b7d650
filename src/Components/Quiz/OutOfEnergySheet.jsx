import { useNavigation } from '@react-navigation/native';
import { CLEARED_MISTAKE_ENERGY, MAX_ENERGY } from '@secantly/domain/rules/energy.js';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { ListCard } from '@/Components/Common/ListCard';
import { Sheet } from '@/Components/Common/Sheet';
import { useProgress } from '@/hooks/useProgress';

export function OutOfEnergySheet({ onClose }) {
  const navigation = useNavigation();
  const hasMistakes = useProgress(({ progress }) => progress.mistakes.length > 0);

  function openPaywall() {
    onClose();
    navigation.navigate('Paywall');
  }

  function openMistakes() {
    onClose();
    navigation.popTo('Tabs', { screen: 'Mistakes' });
  }

  return (
    <Sheet title="You’re out of energy" onClose={onClose}>
      <AppText color="textMuted">{`You get ${MAX_ENERGY} more at midnight. Homework never costs energy.`}</AppText>
      <ListCard
        icon="infinite"
        tone="energy"
        title="Get unlimited energy"
        subtitle="See the Secantly Pro plans"
        onPress={openPaywall}
      />
      {hasMistakes && (
        <ListCard
          icon="book"
          tone="success"
          title="Retry your mistakes"
          subtitle={`Win back ${CLEARED_MISTAKE_ENERGY} energy for each one you clear`}
          onPress={openMistakes}
        />
      )}
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
