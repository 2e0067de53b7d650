import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { showErrorToast } from '@/utils/showToast';

import { useAccount } from './useAccount';

export function useReminders(selector) {
  return useStore(useAccount().student.reminderStore, selector);
}

/** The mutation's `data` is whether the system granted permission. */
export function useEnableNotifications() {
  const enableNotifications = useReminders((state) => state.enableNotifications);
  return useMutation({ mutationFn: enableNotifications, onError: showErrorToast });
}
