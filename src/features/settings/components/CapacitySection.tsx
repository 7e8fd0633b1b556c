import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Row } from '../../../shared/components';
import { FormTextField } from '../../../shared/forms';
import { formatWeekday } from '../../../shared/utils/dates';
import { capitalizeText } from '../../../shared/utils/text';
import type { EmployeeForm } from '../hooks/useEmployeeForm';
import { FieldSection } from './FieldSection';

export function CapacitySection({ control }: { control: EmployeeForm['control'] }): ReactElement {
  const { t } = useTranslation();

  function renderField(weekday: number): ReactElement {
    return (
      <FormTextField
        key={weekday}
        control={control}
        name={`capacityMinutes.${weekday - 1}`}
        kind="decimal"
        label={capitalizeText(formatWeekday(weekday, 'weekdayShort'))}
        aria-label={t('settings.employees.hoursOn', { weekday: formatWeekday(weekday, 'weekday') })}
        selectTextOnFocus
        stretch
      />
    );
  }

  return (
    <FieldSection icon="clock-outline" title={t('settings.employees.capacity')}>
      <Row gap="sm" align="flex-start">
        {[1, 2, 3, 4].map(renderField)}
      </Row>
      <Row gap="sm" align="flex-start">
        {[5, 6, 7].map(renderField)}
        <Column stretch />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('settings.employees.capacityHint')}
      </AppText>
    </FieldSection>
  );
}
