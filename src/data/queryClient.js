import { QueryClient } from '@tanstack/react-query';

/** Records are local and change only through mutations, so nothing expires, pauses or retries. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
