import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportJob } from '../../../services/api';
import { TitledSection } from '../../../shared/components';
import { groupItems } from '../../../shared/utils/collections';
import { joinDetails } from '../../../shared/utils/text';
import { HiddenRowCount, SheetRow } from './SheetRows';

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
      {rows.slice(0, MAX_SHOWN_ROW_COUNT).map(([key, errors]) => (
        <SheetRow
          key={key}
          isRejected
          number={errors[0].row}
          name={errors[0].name}
          lines={errors.map(({ sheet, message }, index) =>
            joinDetails(index === 0 && sheet, message),
          )}
        />
      ))}
      {hiddenCount > 0 && <HiddenRowCount count={hiddenCount} />}
    </TitledSection>
  );
}
