import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device';
import { formatDate, getToday, type IsoDate } from '../../utils/dates';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { Row } from './Stack';

interface DateSheetProps {
  title: string;
  initialDate: IsoDate;
  /** An extra button beside the confirmation, such as "Today" or "Clear". */
  secondaryAction?: { label: string; onPress(): void };
  onSelect(date: IsoDate): void;
  onClose(): void;
}

/** The device's date picker in a sheet. Render it only while it is open. */
export function DateSheet({
  title,
  initialDate,
  secondaryAction,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDevice();
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet isVisible title={title} subtitle={formatDate(date, 'full')} onClose={onClose}>
      <DatePicker value={date} label={title} language={i18n.language} onChange={setDate} />
      <Row>
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        <Button label={t('common.chooseDate')} onPress={() => onSelect(date)} stretch />
      </Row>
    </BottomSheet>
  );
}

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  /** Makes the date optional, and describes its absence, such as "No end date". */
  emptyLabel?: string;
  /** Where the picker opens while there is no value. Defaults to today. */
  initialDate?: IsoDate;
  onChange(date: IsoDate | null): void;
}

export function DateField({
  value,
  emptyLabel,
  initialDate,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: IsoDate | null): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...field}
        text={
          value
            ? `${formatDate(value, field.stretch ? 'dayMonthShort' : 'weekdayDayMonth')} ${value.slice(0, 4)}`
            : undefined
        }
        placeholder={emptyLabel ?? t('common.choose')}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={field.label}
          initialDate={value ?? initialDate ?? getToday()}
          secondaryAction={
            emptyLabel ? { label: t('common.clear'), onPress: () => selectDate(null) } : undefined
          }
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
