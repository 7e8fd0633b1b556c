import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportContents } from '../../../services/api';
import { Banner } from '../../../shared/components';
import { formatInteger } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';

/** What the accepted rows hold, what was left out of them and what was assumed. */
export function ContentsSummary({ contents }: { contents: ImportContents }): ReactElement {
  const { t } = useTranslation();
  const { objectCount, orderCount, visitCount, unrecognizedColumns, notices } = contents;
  const describeCount = (name: 'objects' | 'orders' | 'visits', count: number) =>
    count > 0 && t(`imports.counts.${name}`, { count, number: formatInteger(count) });
  return (
    <>
      {orderCount > 0 && (
        <Banner
          tone="info"
          icon="calendar-check-outline"
          text={joinDetails(
            describeCount('objects', objectCount),
            describeCount('orders', orderCount),
            describeCount('visits', visitCount),
          )}
        />
      )}
      {unrecognizedColumns.length > 0 && (
        <Banner
          tone="warning"
          icon="table-question"
          text={t('imports.unrecognizedColumns', {
            count: unrecognizedColumns.length,
            columns: unrecognizedColumns.join(', '),
          })}
        />
      )}
      {notices.map(({ code, count, examples }) => (
        <Banner
          key={code}
          tone={code === 'newCategory' ? 'neutral' : 'warning'}
          icon="information-outline"
          text={t(`imports.notices.${code}`, { total: count, examples: examples.join(', ') })}
        />
      ))}
    </>
  );
}
