import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type Option } from '../../../../shared/components';
import { toggleValue } from '../../../../shared/utils/collections';
import { formatWeekday } from '../../../../shared/utils/dates';
import { capitalizeText } from '../../../../shared/utils/text';
import type { RuleValues } from '../../formSchemas';
import { Chips } from './Chips';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function buildWeekdayOptions(): Option<number>[] {
  return WEEKDAYS.map(weekday => ({
    value: weekday,
    label: capitalizeText(formatWeekday(weekday, 'weekdayShort')),
  }));
}

export function WeekdayField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<RuleValues, 'weekday'>({ name: 'weekday' });
  return (
    <Chips
      role="radio"
      label={t('assignments.weekday')}
      options={buildWeekdayOptions()}
      selectedValues={[field.value]}
      onPress={field.onChange}
    />
  );
}

/** Shows the weekdays that are not excluded as checked. The last one cannot be unchecked. */
export function IncludedWeekdaysField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<RuleValues, 'excludedWeekdays'>({ name: 'excludedWeekdays' });

  function toggleWeekday(weekday: number): void {
    const excludedWeekdays = toggleValue(field.value, weekday);
    if (excludedWeekdays.length < WEEKDAYS.length) {
      field.onChange(excludedWeekdays);
    }
  }

  return (
    <Field label={t('assignments.includedWeekdays')}>
      <Chips
        role="checkbox"
        label={t('assignments.includedWeekdays')}
        options={buildWeekdayOptions()}
        selectedValues={WEEKDAYS.filter(weekday => !field.value.includes(weekday))}
        onPress={toggleWeekday}
      />
    </Field>
  );
}
