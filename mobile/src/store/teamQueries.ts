import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryKey,
  QueryPersister,
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { MS_PER_MINUTE } from '@vencejo/core';
import type { ActivityPage, ActivityQuery, Team, UnreadableDroneMinutes } from '@vencejo/core';
import { useEffect, useMemo } from 'react';
import { fetchActivityPage, fetchTeam, fetchUnreadableDroneMinutes } from '../api/team';
import { useDevice } from '../device';
import { useApi } from '../session';
import { getAccountPath } from './accountStorage';
import { useUser } from './hooks';

/** The prefix of every team query's key. */
export const TEAM_QUERY_KEY = 'team';
/** Increment when a stored response changes shape. */
const STORAGE_FORMAT_VERSION = 1;
const DRONE_MINUTES_REFRESH_MS = 5 * MS_PER_MINUTE;

type ActivityCursor = ActivityQuery['cursor'];
type StoredQueryName = 'overview' | 'activity' | 'droneMinutes';

interface StoredQueryOptions {
  queryKey: QueryKey;
  persister: ReturnType<typeof createQueryPersister>['persisterFn'];
}

function getStorageKey(userId: string, name: StoredQueryName): string {
  return getAccountPath(userId, `team/${name}`);
}

/** Keeps the last response for offline use. One fetched in another team or role is discarded. */
function useStoredQueryOptions(name: StoredQueryName): StoredQueryOptions {
  const { storage } = useDevice();
  const { id: userId, teamId, role } = useUser();
  return useMemo(() => {
    const storageKey = getStorageKey(userId, name);
    const { persisterFn } = createQueryPersister({
      storage: {
        getItem: () => storage.getItem(storageKey),
        setItem: (_key, value: string) => storage.setItem(storageKey, value),
        removeItem: () => storage.removeMany([storageKey]),
      },
      buster: [STORAGE_FORMAT_VERSION, teamId, role].join(),
      maxAge: Infinity,
      refetchOnRestore: 'always',
    });
    return { queryKey: [TEAM_QUERY_KEY, name, teamId, role], persister: persisterFn };
  }, [storage, userId, teamId, role, name]);
}

/** Removes the stored members, tasks and activity once the user is in no team. */
export function useTeamStorageCleanup(): void {
  const { storage } = useDevice();
  const { id: userId, teamId } = useUser();
  useEffect(() => {
    if (teamId === null)
      void storage.removeMany([
        getStorageKey(userId, 'overview'),
        getStorageKey(userId, 'activity'),
      ]);
  }, [storage, userId, teamId]);
}

export function useTeam(): UseQueryResult<Team> {
  const api = useApi();
  return useQuery({
    ...useStoredQueryOptions('overview'),
    queryFn: () => fetchTeam(api),
    enabled: useUser().teamId !== null,
  });
}

/** Only the unfiltered feed is stored. */
export function useTeamActivity(
  actorId: string | null,
): UseInfiniteQueryResult<InfiniteData<ActivityPage>> {
  const api = useApi();
  const { queryKey, persister } = useStoredQueryOptions('activity');
  // The persister supports infinite queries, but its type omits `pageParam`.
  const pagePersister = persister as QueryPersister<ActivityPage, QueryKey, ActivityCursor>;
  return useInfiniteQuery<
    ActivityPage,
    Error,
    InfiniteData<ActivityPage>,
    QueryKey,
    ActivityCursor
  >({
    queryKey: [...queryKey, actorId],
    queryFn: ({ pageParam }) =>
      fetchActivityPage(api, { actorId: actorId ?? undefined, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    persister: actorId === null ? pagePersister : undefined,
  });
}

/** Also loads outside a team, because former team mates' flights still count for a drone. */
export function useUnreadableDroneMinutes(): UnreadableDroneMinutes | undefined {
  const api = useApi();
  return useQuery<UnreadableDroneMinutes>({
    ...useStoredQueryOptions('droneMinutes'),
    queryFn: () => fetchUnreadableDroneMinutes(api),
    refetchInterval: useUser().teamId !== null && DRONE_MINUTES_REFRESH_MS,
    staleTime: MS_PER_MINUTE,
  }).data;
}
