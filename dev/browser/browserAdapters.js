import './ignoreSvgWarning';
import './supportSheetTextInput';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createFakeHaptics } from '../fakes/createFakeHaptics';
import { browserSharing } from './browserSharing';
import { browserViewCapture } from './browserViewCapture';
import { IframeWebView } from './IframeWebView';
import { popupAuthBrowser } from './popupAuthBrowser';
import { SvgLottieView } from './SvgLottieView';

const browserNetwork = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

/** A page opens a link only by loading it, as in http://localhost:8081/join/ABC234. */
const browserLinks = {
  createUrl: (path) => `${window.location.origin}/${path}`,
  getInitialUrl: async () => window.location.href,
  subscribe: () => () => {},
};

export const browserAdapters = {
  // Browser tests set SECANTLY_API_URL to their own server.
  apiUrl:
    window.SECANTLY_API_URL ??
    `http://${window.location.hostname}:${Constants.expoConfig.extra.apiPort}`,
  authBrowser: popupAuthBrowser,
  haptics: createFakeHaptics(),
  links: browserLinks,
  LottieView: SvgLottieView,
  network: browserNetwork,
  secureStorage: AsyncStorage,
  sharing: browserSharing,
  viewCapture: browserViewCapture,
  WebView: IframeWebView,
};
