import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TurnoverGroup } from '../../../services/api';
import {
  Button,
  CardSlice,
  EmptyState,
  ListHeading,
  QueryList,
  Screen,
  Segments,
  StaleDataBanner,
} from '../../../shared/components';
import { formatInteger } from '../../../shared/utils/money';
import { calculateRange } from '../chartScale';
import { HoursBreakdown } from '../components/HoursBreakdown';
import { PeriodHeader } from '../components/PeriodHeader';
import { RelationFilterCard } from '../components/RelationFilterCard';
import { TurnoverCard } from '../components/TurnoverCard';
import { TurnoverRow } from '../components/TurnoverRow';
import { useStatistics } from '../hooks/useStatistics';

const BREAKDOWNS = ['relations', 'categories', 'hours'] as const;
const NO_GROUPS: TurnoverGroup[] = [];

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { filter, query, changeFilter, showMoreRelations } = useStatistics();
  const [chosenBreakdown, setBreakdown] = useState<(typeof BREAKDOWNS)[number]>('relations');
  const listRef = useRef<FlashListRef<TurnoverGroup>>(null);
  const statistics = query.currentData;
  const breakdown = filter.relation ? 'categories' : chosenBreakdown;
  const groups = statistics && breakdown !== 'hours' ? statistics[breakdown] : NO_GROUPS;
  // The sum of the remaining relations would dwarf the others, so it has no bar.
  const range = useMemo(
    () => calculateRange(groups.filter(group => group.id || breakdown === 'categories')),
    [groups, breakdown],
  );

  function renderGroup(group: TurnoverGroup): ReactElement {
    const { id, name } = group;
    if (breakdown === 'categories') {
      return (
        <TurnoverRow name={name ?? t('statistics.otherCategory')} turnover={group} range={range} />
      );
    }
    if (id && name) {
      const selectRelation = () => {
        changeFilter({ relation: { id, name } });
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      };
      return <TurnoverRow name={name} turnover={group} range={range} onPress={selectRelation} />;
    }
    const count = (statistics?.relationCount ?? 0) - (groups.length - 1);
    return (
      <>
        <TurnoverRow
          name={t('statistics.otherRelations', { count, number: formatInteger(count) })}
          turnover={group}
        />
        <Button
          variant="link"
          label={t('statistics.showMore')}
          isLoading={query.isFetching}
          onPress={showMoreRelations}
        />
      </>
    );
  }

  return (
    <Screen>
      <PeriodHeader filter={filter} onChangeFilter={changeFilter} />
      <QueryList
        ref={listRef}
        query={query}
        data={groups}
        keyExtractor={group => group.id ?? 'other'}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === groups.length - 1}>
            {renderGroup(item)}
          </CardSlice>
        )}
        // Below the chart the banner would be off screen, so the header starts with it.
        staleBanner={<></>}
        header={
          <>
            <StaleDataBanner query={query} />
            {filter.relation && (
              <RelationFilterCard
                relation={filter.relation}
                onClear={() => changeFilter({ relation: null })}
              />
            )}
            {statistics && (
              <TurnoverCard
                key={statistics.from + statistics.to}
                statistics={statistics}
                filter={filter}
                onChangeFilter={changeFilter}
              />
            )}
            {statistics && filter.relation && <ListHeading title={t('statistics.perCategory')} />}
            {statistics && !filter.relation && (
              <Segments
                label={t('statistics.breakdown')}
                options={BREAKDOWNS.map(value => ({
                  value,
                  label: t(`statistics.breakdowns.${value}`),
                }))}
                value={breakdown}
                onChange={setBreakdown}
              />
            )}
          </>
        }
        emptyState={
          statistics && breakdown === 'hours' ? (
            <HoursBreakdown period={filter.period} from={statistics.from} to={statistics.to} />
          ) : (
            <EmptyState
              icon="chart-bar"
              title={t('statistics.emptyTitle')}
              message={t('statistics.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
