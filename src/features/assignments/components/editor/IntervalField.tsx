import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../../shared/components';
import { FormTextField } from '../../../../shared/forms';
import { USER_CHANGE, type RuleValues } from '../../formSchemas';
import { Chips } from './Chips';

const PRESET_INTERVALS = {
  day: ['1', '2', '3', '4', '5'],
  week: ['1', '2', '4', '6', '8'],
  month: ['1', '2', '3', '6', '12'],
};
const CUSTOM = 'custom';

/** The common intervals as one tap each, and an input for any other. */
export function IntervalField({ unit }: { unit: keyof typeof PRESET_INTERVALS }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<RuleValues>();
  const interval = useWatch({ control, name: 'interval' });
  const presets = PRESET_INTERVALS[unit];
  const isPreset = presets.includes(interval);
  // Keeps the input mounted while its text equals a preset, such as the "1" of "10".
  const [isInputOpen, setIsInputOpen] = useState(!isPreset);
  const label = t(`assignments.interval.${unit}`);

  function selectOption(value: string): void {
    setIsInputOpen(value === CUSTOM);
    if (value !== CUSTOM) {
      setValue('interval', value, USER_CHANGE);
    } else if (isPreset) {
      setValue('interval', '', { shouldDirty: true });
    }
  }

  return (
    <>
      <Field label={label}>
        <Chips
          role="radio"
          label={label}
          options={[
            ...presets.map(value => ({ value, label: value })),
            { value: CUSTOM, label: '…', accessibilityLabel: t('assignments.otherInterval') },
          ]}
          selectedValues={[isPreset ? interval : CUSTOM]}
          onPress={selectOption}
        />
      </Field>
      {(isInputOpen || !isPreset) && (
        <FormTextField
          control={control}
          name="interval"
          kind="integer"
          label={t(`assignments.intervalCount.${unit}`)}
          autoFocus={interval === ''}
          selectTextOnFocus
        />
      )}
    </>
  );
}
