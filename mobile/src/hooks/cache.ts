import AsyncStorage from '@react-native-async-storage/async-storage';
import { isProblem } from '@saleta/core/problem';
import { DAY_MS } from '@saleta/core/time/calendar';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { forgetSharedFiles } from '../lib/files';
import { usePreferences } from '../stores/preferences';
import { currentUserId, useSession } from '../stores/session';
import { latestSearch } from './search';

const KEEP_MS = 14 * DAY_MS;
/** Raise this when the shape of a stored reply changes. The copy is then dropped and fetched anew. */
const FORMAT = '1';

function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        retry: (failures, error) => failures < 1 && isProblem(error, 'offline', 'unavailable'),
      },
    },
  });
  client.setQueryDefaults(['bookings'], { gcTime: Infinity });
  client.setQueryDefaults(['search'], { gcTime: Infinity });
  return client;
}

/** The device keeps only the last search's results and the bookings, under their user's id. */
function storedCopyOf(
  queryClient: QueryClient,
  userId: string | undefined,
): PersistQueryClientOptions {
  const isKept = (query: Query): boolean =>
    query.state.dataUpdatedAt > Date.now() - KEEP_MS &&
    (query.queryKey[0] === 'search'
      ? query === latestSearch(queryClient)
      : query.queryKey[0] === 'bookings');
  return {
    queryClient,
    maxAge: KEEP_MS,
    buster: FORMAT,
    dehydrateOptions: { shouldDehydrateQuery: isKept },
    persister: createAsyncStoragePersister({
      key: `saleta.cache.${userId ?? 'visitor'}`,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, and a late one must not bring back what signing out wiped.
        setItem: async (key, value) =>
          userId === currentUserId() && AsyncStorage.setItem(key, value),
      },
    }),
  };
}

function keepForEachUser(client: QueryClient): () => void {
  let stopSaving = persistQueryClientSubscribe(storedCopyOf(client, currentUserId()));
  const stopWatching = useSession.subscribe(({ session }, { session: previous }) => {
    if (session?.userId === previous?.userId) return;
    stopSaving();
    void storedCopyOf(client, previous?.userId).persister.removeClient();
    if (previous) {
      client.clear();
      forgetSharedFiles();
      usePreferences.setState({ mode: 'guest' });
    } else void client.invalidateQueries();
    stopSaving = persistQueryClientSubscribe(storedCopyOf(client, session?.userId));
  });
  return () => {
    stopWatching();
    stopSaving();
  };
}

/** Reads what the device has stored, and gives the query cache once that is done. */
export function useRestoredCache(): QueryClient | null {
  const [client, setClient] = useState<QueryClient | null>(null);
  useEffect(() => {
    async function restore(): Promise<void> {
      const restored = createQueryClient();
      await useSession.persist.rehydrate();
      await usePreferences.persist.rehydrate();
      // A copy that can't be read is removed, and the server has the originals.
      await persistQueryClientRestore(storedCopyOf(restored, currentUserId())).catch(
        () => undefined,
      );
      await restored.invalidateQueries();
      setClient(restored);
    }
    void restore();
  }, []);
  useEffect(() => (client ? keepForEachUser(client) : undefined), [client]);
  return client;
}
