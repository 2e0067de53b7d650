import { showErrorToast, showSuccessToast } from '@/utils/showToast';

import { useAdapters } from './useAdapters';

/** Returns a function that copies a join or link code to the clipboard and shows the outcome. */
export function useCopyCode() {
  const { sharing } = useAdapters();
  return (code) =>
    sharing.copyText(code).then(() => showSuccessToast('Code copied.'), showErrorToast);
}
