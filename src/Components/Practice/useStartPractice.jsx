import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { OutOfEnergySheet } from '@/Components/Quiz/OutOfEnergySheet';
import { useAccount } from '@/hooks/useAccount';
import { selectEnergy } from '@/hooks/useProgress';

/** Returns `startPractice(concept)`, and the sheet that it opens in place of Quiz at 0 energy. */
export function useStartPractice() {
  const navigation = useNavigation();
  const { progressStore } = useAccount().student;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startPractice(concept) {
    progressStore.getState().refreshClock();
    if (selectEnergy(progressStore.getState()).canPractice)
      navigation.navigate('Quiz', { conceptId: concept.id });
    else setIsSheetOpen(true);
  }

  return {
    startPractice,
    energySheet: isSheetOpen && <OutOfEnergySheet onClose={() => setIsSheetOpen(false)} />,
  };
}
