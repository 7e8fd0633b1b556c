import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import { MetricsPanel } from '../../../shared/components';
import { sumItems } from '../../../shared/utils/collections';
import { formatMinutes } from '../../../shared/utils/text';
import { isFinished, isUnfinished } from '../../assignments';

interface Props {
  /** Undefined while loading. */
  visits: Assignment[] | undefined;
  children?: ReactNode;
}

export function WorkMetrics({ visits, children }: Props): ReactElement {
  const { t } = useTranslation();
  const unfinished = visits?.filter(isUnfinished);
  const skippedCount = visits?.filter(({ status }) => status === 'skipped').length;
  return (
    <MetricsPanel
      metrics={[
        { label: t('worklist.toDo'), value: unfinished && String(unfinished.length) },
        { label: t('worklist.done'), value: visits && String(visits.filter(isFinished).length) },
        {
          label: t('worklist.remaining'),
          value: unfinished && formatMinutes(sumItems(unfinished, visit => visit.minutes)),
        },
      ]}
      note={skippedCount ? t('worklist.notPossibleNotCounted', { count: skippedCount }) : undefined}
    >
      {children}
    </MetricsPanel>
  );
}
