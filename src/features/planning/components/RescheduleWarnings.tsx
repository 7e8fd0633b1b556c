import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReschedulePreview } from '../../../services/api';
import { Banner } from '../../../shared/components';

const MAX_NAME_COUNT = 12;

function joinNames(names: string[]): string {
  return [...names.slice(0, MAX_NAME_COUNT), ...(names.length > MAX_NAME_COUNT ? ['…'] : [])].join(
    ', ',
  );
}

/** Names the work that does not fit and the employees who end up over capacity. */
export function RescheduleWarnings({ preview }: { preview: ReschedulePreview }): ReactElement {
  const { t } = useTranslation();
  const { unplacedRelationNames, overbookedEmployeeNames } = preview;
  return (
    <>
      {unplacedRelationNames.length > 0 && (
        <Banner
          tone="warning"
          icon="calendar-alert-outline"
          text={t('planning.move.unplaced', { names: joinNames(unplacedRelationNames) })}
        />
      )}
      {overbookedEmployeeNames.length > 0 && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          text={t('planning.overbooked', { names: joinNames(overbookedEmployeeNames) })}
        />
      )}
    </>
  );
}
