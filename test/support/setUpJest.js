import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// The query persister's last throttled write can follow an unmount by a second, and Jest gives a
// worker half a second to exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

function ignoreLog(method, text) {
  const log = console[method];
  console[method] = (message, ...details) => {
    if (!String(message).includes(text)) log(message, ...details);
  };
}

// A real server answers whenever it does, so state updates cannot all be inside act().
ignoreLog('error', 'not wrapped in act');
// The test renderer has no native views for the bottom sheet to find.
ignoreLog('warn', 'scrollable node handle');
