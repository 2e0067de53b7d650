import { refillEnergy } from '@secantly/domain/rules/energy.js';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from './useAccount';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Selects from the student's progress store. Screens inside `ProgressGate` always have `progress`. */
export function useProgress(selector) {
  return useStoreWhileFocused(useAccount().student.progressStore, selector);
}

export function selectEnergy({ progress, localDate, isUnlimited }) {
  const { balance } = refillEnergy(progress.energy, localDate);
  return { balance, isUnlimited, canPractice: isUnlimited || balance > 0 };
}

export function useEnergy() {
  return useProgress(useShallow(selectEnergy));
}

export function useMistakeItems() {
  return useStoreWhileFocused(
    useAccount().student.mistakeStore,
    ({ itemsByQuestionId }) => itemsByQuestionId,
  );
}

export function useQueuedAttemptCount() {
  return useProgress(({ entries }) => entries.length);
}
