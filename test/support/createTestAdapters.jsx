import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createFakeHaptics } from '../../dev/fakes/createFakeHaptics';
import { createFakeSharing } from '../../dev/fakes/createFakeSharing';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeNetwork } from '../fakes/createFakeNetwork';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { FakeWebView } from '../fakes/FakeWebView';

export function createTestAdapters(overrides) {
  return {
    clock: createFakeClock(),
    crashReporter: { reportError: jest.fn() },
    haptics: createFakeHaptics(),
    LottieView: () => <View testID="lottie" />,
    network: createFakeNetwork(),
    random: { createUuid: randomUUID, getRandom: Math.random },
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    WebView: FakeWebView,
    ...overrides,
  };
}
