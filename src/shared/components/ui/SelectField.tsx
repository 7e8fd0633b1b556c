import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { PickerField, type FieldProps } from './Field';
import type { OptionGroupProps } from './Segments';

export function SelectField<const Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & OptionGroupProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find(option => option.value === value)?.label}
        placeholder={t('common.choose')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={field.label} onClose={() => setIsOpen(false)}>
        <Card>
          {options.map(option => (
            <ChoiceRow
              key={String(option.value)}
              role="radio"
              label={option.label}
              hint={option.hint}
              isChecked={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Card>
      </BottomSheet>
    </>
  );
}
