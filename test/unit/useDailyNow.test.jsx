import { act, renderHook } from '@testing-library/react-native';

import { AccountContext } from '@/hooks/useAccount';
import { useDailyNow } from '@/hooks/useDailyNow';

const account = { getNow: () => new Date() };
const wrapper = ({ children }) => <AccountContext value={account}>{children}</AccountContext>;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 58) }));
afterEach(() => jest.useRealTimers());

it('renders again after midnight', () => {
  const { result } = renderHook(useDailyNow, { wrapper });
  act(() => jest.advanceTimersByTime(3 * 60_000));
  expect(result.current.getDate()).toBe(12);
});
