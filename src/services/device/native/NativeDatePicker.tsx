import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../types';

/** The inline picker; the library's own modal cannot open above the app's sheet on iOS. */
export function NativeDatePicker({
  value,
  label,
  language,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DatePicker
      mode="date"
      theme="light"
      locale={language === 'nl' ? 'nl-NL' : 'en-GB'}
      accessibilityLabel={label}
      date={moment(value).hour(12).toDate()}
      onDateChange={date => onChange(moment(date).format(moment.HTML5_FMT.DATE))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
