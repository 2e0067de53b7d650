import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import LottieView from 'lottie-react-native';
import { WebView } from 'react-native-webview';

import { createBugsnagCrashReporter } from '@/adapters/bugsnagCrashReporter';
import { deviceAuthBrowser } from '@/adapters/deviceAuthBrowser';
import { deviceClock } from '@/adapters/deviceClock';
import { deviceHaptics } from '@/adapters/deviceHaptics';
import { deviceLinks } from '@/adapters/deviceLinks';
import { deviceNetwork } from '@/adapters/deviceNetwork';
import { createDevicePush } from '@/adapters/devicePush';
import { deviceRandom } from '@/adapters/deviceRandom';
import { deviceSecureStorage } from '@/adapters/deviceSecureStorage';
import { deviceSharing } from '@/adapters/deviceSharing';
import { deviceViewCapture } from '@/adapters/deviceViewCapture';
import { unavailableBilling } from '@/adapters/unavailableBilling';

import { App } from './app/App';

const adapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  authBrowser: deviceAuthBrowser,
  billing: unavailableBilling,
  clock: deviceClock,
  crashReporter: createBugsnagCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  haptics: deviceHaptics,
  links: deviceLinks,
  LottieView,
  network: deviceNetwork,
  push: createDevicePush(),
  random: deviceRandom,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
  storage: AsyncStorage,
  viewCapture: deviceViewCapture,
  WebView,
};

registerRootComponent(() => <App adapters={adapters} />);
