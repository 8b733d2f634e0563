import { QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

/** The agency updates its observations this often. */
const REFRESH_MS = 10 * millisecondsInMinute;
const AFTER_FAILURE_MS = 2 * millisecondsInMinute;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      staleTime: REFRESH_MS,
      refetchInterval: ({ state }) => (state.status === 'error' ? AFTER_FAILURE_MS : REFRESH_MS),
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
      // The system can be wrong about the network, so a request is always tried.
      networkMode: 'always',
      // A failure shows at once, and a provider that answers 429 is left alone.
      retry: false,
    },
  },
});
