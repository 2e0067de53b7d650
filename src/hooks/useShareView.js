import { useMutation } from '@tanstack/react-query';

import { useAdapters } from './useAdapters';

/** Returns a mutation that captures the view of `viewRef` as a PNG and opens the share sheet. */
export function useShareView(viewRef) {
  const { sharing, viewCapture } = useAdapters();
  return useMutation({
    async mutationFn() {
      try {
        const uri = await viewCapture.capturePng(viewRef);
        await sharing.shareFile({ uri, mimeType: 'image/png' });
      } catch (cause) {
        const error = new Error('The view could not be captured or shared', { cause });
        throw Object.assign(error, { code: 'image_share_failed' });
      }
    },
  });
}
