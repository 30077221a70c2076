import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/context/DatabaseContext';
import type { DatabaseTask, TableName } from '@/types/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

interface DatabaseQueryOptions<Result> {
  queryKey: QueryKey;
  /** The tables that `read` depends on. A command that writes one of them refreshes the query. */
  tables: readonly TableName[];
  read: DatabaseTask<Result>;
  /** Returns the previous result, instead of undefined, while a changed `queryKey` loads. */
  keepsPreviousResult?: boolean;
}

/** Returns undefined while loading. A failed read throws to the screen's error boundary. */
export function useDatabaseQuery<Result>({
  queryKey,
  tables,
  read,
  keepsPreviousResult = false,
}: DatabaseQueryOptions<Result>): Result | undefined {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey,
    queryFn: () => database.runQuery(read),
    meta: { tables },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    networkMode: 'always',
    staleTime: Infinity,
    // A screen never opens on a cached result that a later write has outdated.
    gcTime: 0,
    retry: false,
    throwOnError: true,
  });
  return data;
}
