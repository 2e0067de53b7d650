import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createFakeHaptics } from '../../dev/fakes/createFakeHaptics';
import { createFakeSharing } from '../../dev/fakes/createFakeSharing';
import { createFakePush } from '../../dev/fakes/createFakePush';
import { createFakeAuthBrowser } from '../fakes/createFakeAuthBrowser';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeLinks } from '../fakes/createFakeLinks';
import { createFakeNetwork } from '../fakes/createFakeNetwork';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { createFakeViewCapture } from '../fakes/createFakeViewCapture';
import { FakeWebView } from '../fakes/FakeWebView';

export function createTestAdapters(overrides) {
  const clock = createFakeClock();
  const random = { createUuid: randomUUID, getRandom: Math.random };
  return {
    authBrowser: createFakeAuthBrowser(),
    billing: createFakeBilling({ clock, random }),
    clock,
    crashReporter: { reportError: jest.fn() },
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    LottieView: () => <View testID="lottie" />,
    network: createFakeNetwork(),
    push: createFakePush(),
    random,
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    viewCapture: createFakeViewCapture(),
    WebView: FakeWebView,
    ...overrides,
  };
}
