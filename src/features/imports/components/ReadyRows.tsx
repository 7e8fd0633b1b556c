import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSampleRow } from '../../../services/api';
import { AppText, Column, ListItem, Tile, TitledSection } from '../../../shared/components';
import { formatDate } from '../../../shared/utils/dates';
import { formatCents } from '../../../shared/utils/money';
import { describeRecurrence } from '../../../shared/utils/recurrence';
import { joinDetails } from '../../../shared/utils/text';

export function ReadyRows({
  rows,
  totalCount,
}: {
  rows: ImportSampleRow[];
  totalCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledSection icon="check-circle-outline" title={t('imports.ready')}>
      {rows.map(({ row, name, street, amountCents, rule }, index) => (
        <ListItem
          key={index}
          leading={<Tile tone="neutral" text={String(row)} />}
          title={name}
          subtitle={joinDetails(
            street,
            amountCents !== undefined && formatCents(amountCents),
            rule && describeRecurrence(rule),
            rule &&
              rule.recurrence !== 'none' &&
              t('imports.fromDate', { date: formatDate(rule.startDate, 'dayMonthShort') }),
          )}
        />
      ))}
      {totalCount > rows.length && (
        <Column padding="md">
          <AppText variant="caption" color="textSecondary">
            {t('imports.moreRows', { count: totalCount - rows.length })}
          </AppText>
        </Column>
      )}
    </TitledSection>
  );
}
