import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportJob } from '../../../services/api';
import { AppText, Column, Row, Tile, TitledSection } from '../../../shared/components';
import { groupItems } from '../../../shared/utils/collections';
import { joinDetails } from '../../../shared/utils/text';

// The download holds all of them.
const MAX_SHOWN_ROW_COUNT = 50;

export function RejectedRows({ job }: { job: ImportJob }): ReactElement | null {
  const { t } = useTranslation();
  if (job.errors.length === 0) {
    return null;
  }
  const rows = [...groupItems(job.errors, ({ sheet, row }) => `${row} ${sheet}`)];
  const hiddenCount = rows.length - MAX_SHOWN_ROW_COUNT;
  return (
    <TitledSection icon="alert-circle-outline" title={t('imports.rejectedRows')}>
      {rows.slice(0, MAX_SHOWN_ROW_COUNT).map(([key, errors]) => {
        const { row, name, sheet } = errors[0];
        return (
          <Row key={key} accessible padding="md" testID="rejected-row">
            <Tile tone="danger" text={String(row)} />
            <Column stretch>
              <AppText variant="strong">{name || t('imports.rowNumber', { row })}</AppText>
              {errors.map(({ field, message }, index) => (
                <AppText key={field} variant="caption" color="textSecondary">
                  {joinDetails(index === 0 && sheet, message)}
                </AppText>
              ))}
            </Column>
          </Row>
        );
      })}
      {hiddenCount > 0 && (
        <Column padding="md">
          <AppText variant="caption" color="textSecondary">
            {t('imports.moreRows', { count: hiddenCount })}
          </AppText>
        </Column>
      )}
    </TitledSection>
  );
}
