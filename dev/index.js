import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { deviceClock } from '@/adapters/deviceClock';
import { deviceRandom } from '@/adapters/deviceRandom';

import { App } from '../app/App';

// The phone's native modules cannot even be imported in a browser, so each set is required lazily.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./browser/browserAdapters').browserAdapters
    : require('./phoneAdapters').phoneAdapters;

const adapters = {
  clock: deviceClock,
  crashReporter: { reportError: console.error },
  random: deviceRandom,
  storage: AsyncStorage,
  ...platformAdapters,
};

registerRootComponent(() => <App adapters={adapters} />);
