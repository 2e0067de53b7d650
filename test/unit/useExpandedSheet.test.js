import { act, renderHook } from '@testing-library/react-native';

import { useExpandedSheet } from '@/Components/Quiz/useExpandedSheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSheet() {
  const [expand, onDismiss] = [jest.fn(), jest.fn()];
  const { result } = renderHook(() => useExpandedSheet(onDismiss));
  result.current.ref.current = { expand };
  return { expand, onDismiss, reportIndex: (index) => act(() => result.current.onChange(index)) };
}

it('repeats an expansion that the sheet dropped', () => {
  const { expand } = renderSheet();
  jest.advanceTimersToNextTimer();
  expect(expand).toHaveBeenCalledTimes(1);
});

it('stops repeating once the sheet reports index 0', () => {
  const { expand, reportIndex } = renderSheet();
  reportIndex(0);
  jest.advanceTimersToNextTimer();
  expect(expand).not.toHaveBeenCalled();
});

it('calls onDismiss when the user closes the sheet', () => {
  const { onDismiss, reportIndex } = renderSheet();
  reportIndex(0);
  reportIndex(-1);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('expands the sheet again after the user has closed it', () => {
  const { expand, reportIndex } = renderSheet();
  reportIndex(0);
  reportIndex(-1);
  expect(expand).toHaveBeenCalledTimes(1);
});
