import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRelationsApiArg, RelationCounts } from '../../../services/api';
import { FilterPills } from '../../../shared/components';
import { formatInteger } from '../../../shared/utils/money';

export const RELATION_FILTERS = {
  all: {},
  customers: { kind: 'customer' },
  clients: { kind: 'client' },
  nothingPlanned: { status: 'nothingPlanned' },
  paymentOverdue: { status: 'paymentOverdue' },
  inactive: { status: 'inactive' },
} satisfies Record<string, ListRelationsApiArg>;

export type RelationFilterName = keyof typeof RELATION_FILTERS;

interface Props {
  counts: RelationCounts | undefined;
  value: RelationFilterName;
  onChange(value: RelationFilterName): void;
}

/** A status pill appears only while it has relations or is selected. */
export function RelationFilterPills({ counts, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const countByFilter: Record<RelationFilterName, number | undefined> = {
    all: counts && counts.customerCount + counts.clientCount,
    customers: counts?.customerCount,
    clients: counts?.clientCount,
    nothingPlanned: counts?.nothingPlannedCount,
    paymentOverdue: counts?.paymentOverdueCount,
    inactive: counts?.inactiveCount,
  };
  const options = (Object.keys(RELATION_FILTERS) as RelationFilterName[])
    .filter(name => !('status' in RELATION_FILTERS[name]) || countByFilter[name] || name === value)
    .map(name => {
      const label = t(`relations.filters.${name}`);
      const count = countByFilter[name];
      return {
        value: name,
        label: count === undefined ? label : `${label} ${formatInteger(count)}`,
      };
    });
  return (
    <FilterPills
      label={t('relations.filter')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
