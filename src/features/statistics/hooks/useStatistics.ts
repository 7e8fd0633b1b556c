import { useState } from 'react';
import {
  useGetStatisticsQuery,
  type Statistics,
  type StatisticsPeriod,
  type TurnoverBasis,
} from '../../../services/api';
import type { ListQuery, QueryResult } from '../../../shared/components';
import { getPeriodRange, getToday, type IsoDate } from '../../../shared/utils/dates';

export interface StatisticsFilter {
  period: StatisticsPeriod;
  date: IsoDate;
  basis: TurnoverBasis;
  relation: { id: string; name: string } | null;
}

interface StatisticsState {
  filter: StatisticsFilter;
  query: ListQuery & QueryResult<Statistics>;
  changeFilter(changes: Partial<StatisticsFilter>): void;
  showMoreRelations(): void;
}

const INITIAL_RELATION_LIMIT = 20;
const MAX_RELATION_LIMIT = 20_000;
const RELATION_LIMIT_FACTOR = 10;

export function useStatistics(): StatisticsState {
  const [filter, setFilter] = useState<StatisticsFilter>(() => ({
    period: 'month',
    date: getToday(),
    basis: 'invoiceDate',
    relation: null,
  }));
  const [relationLimit, setRelationLimit] = useState(INITIAL_RELATION_LIMIT);
  const query = useGetStatisticsQuery({
    period: filter.period,
    // Every date of a period shares one cache entry.
    date: getPeriodRange(filter.date, filter.period).from,
    basis: filter.basis,
    relationId: filter.relation?.id,
    relationLimit,
  });

  return {
    filter,
    // The shorter list stays on screen while more relations load.
    query: relationLimit > INITIAL_RELATION_LIMIT ? { ...query, currentData: query.data } : query,
    changeFilter(changes) {
      setFilter({ ...filter, ...changes });
      setRelationLimit(INITIAL_RELATION_LIMIT);
    },
    showMoreRelations: () =>
      setRelationLimit(Math.min(relationLimit * RELATION_LIMIT_FACTOR, MAX_RELATION_LIMIT)),
  };
}
