import type { ComponentProps, ReactElement } from 'react';
import { CardSlice, ListHeading, QueryList } from '../../../../shared/components';
import type { IsoDate } from '../../../../shared/utils/dates';
import { formatMonth } from '../../invoiceText';

interface Props<Item> extends Pick<ComponentProps<typeof QueryList>, 'header' | 'emptyState'> {
  query: ComponentProps<typeof QueryList>['query'] & {
    currentData?: { pages: { items: Item[] }[] };
  };
  renderRow(item: Item): ReactElement;
}

/** The pages of a query that is sorted by date, as one card per month. */
export function MonthList<Item extends { id: string; date: IsoDate }>({
  query,
  renderRow,
  ...listProps
}: Props<Item>): ReactElement {
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const getMonth = (index: number) => items[index]?.date.slice(0, 'YYYY-MM'.length);
  return (
    <QueryList
      {...listProps}
      query={query}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => {
        const isFirst = getMonth(index - 1) !== getMonth(index);
        return (
          <>
            {isFirst && <ListHeading title={formatMonth(item.date)} />}
            <CardSlice isFirst={isFirst} isLast={getMonth(index + 1) !== getMonth(index)}>
              {renderRow(item)}
            </CardSlice>
          </>
        );
      }}
    />
  );
}
