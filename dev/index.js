import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { deviceClock } from '@/adapters/deviceClock';
import { deviceRandom } from '@/adapters/deviceRandom';

import { App } from '../app/App';
import { createFakePush } from './fakes/createFakePush';
import { createFakeBilling } from './fakes/createFakeBilling';

// The phone's native modules cannot even be imported in a browser, so each set is required lazily.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./browser/browserAdapters').browserAdapters
    : require('./phoneAdapters').phoneAdapters;

const adapters = {
  billing: createFakeBilling({ clock: deviceClock, random: deviceRandom }),
  clock: deviceClock,
  crashReporter: { reportError: console.error },
  push: createFakePush(),
  random: deviceRandom,
  storage: AsyncStorage,
  ...platformAdapters,
};

// In the debugger's console, `adapters.billing.isFailing = true` or `.delayMs = 5000` sets the fake.
globalThis.adapters = adapters;

registerRootComponent(() => <App adapters={adapters} />);
