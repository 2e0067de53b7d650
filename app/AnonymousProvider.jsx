import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiClientContext } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { createApiClient } from '@/services/apiClient';
import { createQueryClient } from '@/services/createQueryClient';

export function AnonymousProvider({ children }) {
  const { apiUrl } = useAdapters();
  const [apiClient] = useState(() => createApiClient({ apiUrl }));
  const [queryClient] = useState(createQueryClient);
  return (
    <ApiClientContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiClientContext>
  );
}
