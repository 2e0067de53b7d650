import { captureRef } from 'react-native-view-shot';

export const deviceViewCapture = {
  /** Resolves to the URI of a temporary file, at the screen's pixel density. */
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'tmpfile' }),
};
