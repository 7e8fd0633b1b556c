import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../../services/api';
import { MetricsPanel } from '../../../../shared/components';
import { sumItems } from '../../../../shared/utils/collections';
import { formatDate, parseDate } from '../../../../shared/utils/dates';
import { formatCents } from '../../../../shared/utils/money';
import { formatMinutes } from '../../../../shared/utils/text';
import { isBillable } from '../../assignmentStatus';

export function AssignmentMetrics({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const netCents = sumItems(assignment.lines.filter(isBillable), line => line.netCents ?? 0);
  return (
    <MetricsPanel
      metrics={[
        {
          label: t('common.weekNumber', { week: parseDate(assignment.date).isoWeek() }),
          value: formatDate(assignment.date, 'dayMonthShort'),
        },
        { label: t('assignments.duration'), value: formatMinutes(assignment.minutes) },
        { label: t('assignments.excludingVat'), value: formatCents(netCents) },
      ]}
    />
  );
}
