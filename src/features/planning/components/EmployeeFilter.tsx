import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../../shared/components';
import { groupItems } from '../../../shared/utils/collections';
import { getFirstName } from '../../../shared/utils/text';
import { useEmployeeOptions } from '../hooks/useEmployeeOptions';

interface Props {
  employeeId: string | undefined;
  onChange(employeeId: string | undefined): void;
}

/** Renders nothing for an owner who works alone. */
function EmployeeFilterView({ employeeId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const employees = useEmployeeOptions();
  if (employees.length < 2 && employeeId === undefined) {
    return null;
  }
  const employeesByFirstName = groupItems(employees, employee => getFirstName(employee.label));
  const options = [...employeesByFirstName].flatMap(([firstName, namesakes]) =>
    namesakes.length === 1 ? [{ ...namesakes[0], label: firstName }] : namesakes,
  );
  return (
    <FilterPills<string | undefined>
      label={t('planning.employee')}
      options={[{ value: undefined, label: t('planning.everyone') }, ...options]}
      value={employeeId}
      onChange={onChange}
    />
  );
}

export const EmployeeFilter = memo(EmployeeFilterView);
