import { useStore } from 'react-redux';
import {
  api,
  useListRelationPagesInfiniteQuery,
  type ListRelationsApiArg,
  type Relation,
} from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import type { ListQuery } from '../../../shared/components';
import { filterRelations } from '../cachedSearch';

type ApiState = { api: ReturnType<typeof api.reducer> };

interface RelationSearch {
  query: ListQuery;
  relations: Relation[] | undefined;
}

/** Returns the relations of every cached list, each in its latest version, and the cache's age. */
function readCachedRelations(state: ApiState): { relations: Relation[]; loadedAt?: number } {
  const entries = api.util
    .selectCachedArgsForQuery(state, 'listRelationPages')
    .map(filter => api.endpoints.listRelationPages.select(filter)(state))
    .sort((a, b) => (a.fulfilledTimeStamp ?? 0) - (b.fulfilledTimeStamp ?? 0));
  const relations = entries.flatMap(entry => entry.data?.pages ?? []).flatMap(page => page.items);
  return {
    relations: [...new Map(relations.map(relation => [relation.id, relation])).values()],
    loadedAt: entries.at(-1)?.fulfilledTimeStamp,
  };
}

/** Searches on the server, and in the cached lists when the server cannot answer. */
export function useRelationSearch(filter: ListRelationsApiArg): RelationSearch {
  const store = useStore<ApiState>();
  const isOnline = useIsOnline();
  const query = useListRelationPagesInfiniteQuery(filter);
  if (query.currentData || (isOnline && !query.error)) {
    return { query, relations: query.currentData?.pages.flatMap(page => page.items) };
  }
  const cache = readCachedRelations(store.getState());
  if (cache.relations.length === 0) {
    return { query, relations: undefined };
  }
  const relations = filterRelations(cache.relations, filter);
  return {
    query: { ...query, currentData: relations, fulfilledTimeStamp: cache.loadedAt },
    relations,
  };
}
