import { useReactQueryDevTools } from '@dev-plugins/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useServerReads } from './server-reads';

/** The account's client. In development, Expo's React Query inspector can see it. */
export function useQueryClient(): QueryClient {
  const { client } = useServerReads();
  useReactQueryDevTools(client);
  return client;
}
