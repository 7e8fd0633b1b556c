import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useListOwnWorkQuery, type Assignment } from '../../../services/api';
import { applyQueuedChanges, selectQueue, type Queue } from '../../../services/sync';
import type { QueryResult } from '../../../shared/components';

interface OwnWork {
  query: QueryResult & { refetch(): PromiseLike<unknown> };
  /** The cached work list with the queued changes applied; undefined until it has loaded. */
  assignments: Assignment[] | undefined;
  queue: Queue;
}

export function useOwnWork(): OwnWork {
  const query = useListOwnWorkQuery();
  const queue = useSelector(selectQueue);
  const cached = query.currentData?.items;
  const assignments = useMemo(() => cached && applyQueuedChanges(cached, queue), [cached, queue]);
  return { query, assignments, queue };
}
