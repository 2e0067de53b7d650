import Constants from 'expo-constants';
import LottieView from 'lottie-react-native';
import { WebView } from 'react-native-webview';

import { deviceAuthBrowser } from '@/adapters/deviceAuthBrowser';
import { deviceHaptics } from '@/adapters/deviceHaptics';
import { deviceLinks } from '@/adapters/deviceLinks';
import { deviceNetwork } from '@/adapters/deviceNetwork';
import { deviceSecureStorage } from '@/adapters/deviceSecureStorage';
import { deviceSharing } from '@/adapters/deviceSharing';
import { deviceViewCapture } from '@/adapters/deviceViewCapture';

// The server runs on the computer that serves the bundle.
const { hostUri, extra } = Constants.expoConfig;
const apiUrl = `http://${hostUri.split(':')[0]}:${extra.apiPort}`;

export const phoneAdapters = {
  apiUrl,
  authBrowser: deviceAuthBrowser,
  haptics: deviceHaptics,
  links: deviceLinks,
  LottieView,
  network: deviceNetwork,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
  viewCapture: deviceViewCapture,
  WebView,
};
