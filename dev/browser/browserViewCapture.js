import { captureRef } from 'react-native-view-shot';

/** A browser has no temporary files. */
export const browserViewCapture = {
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
};
