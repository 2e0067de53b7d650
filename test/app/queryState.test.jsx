import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QueryState } from '@/Components/Common/LoadState';
import { AdaptersContext } from '@/hooks/useAdapters';
import { REQUEST_TIMEOUT_MS } from '@/services/apiClient';
import { createQueryClient } from '@/services/createQueryClient';

import { createTestAdapters } from '../support/createTestAdapters';

function QueryText({ queryFn }) {
  const query = useQuery({ queryKey: ['text'], queryFn });
  return <QueryState query={query}>{(text) => <Text>{text}</Text>}</QueryState>;
}

async function retryStalledQuery(queryFn) {
  render(
    <AdaptersContext value={createTestAdapters()}>
      <QueryClientProvider client={createQueryClient()}>
        <QueryText queryFn={queryFn} />
      </QueryClientProvider>
    </AdaptersContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const createStalledRequest = () => jest.fn(() => new Promise(() => {}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Retry during a stalled first request', () => {
  it('sends one new request', async () => {
    const sendRequest = createStalledRequest();
    await retryStalledQuery(sendRequest);
    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  it('returns to the plain spinner', async () => {
    await retryStalledQuery(createStalledRequest());
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});
