import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';
import Pdf from 'react-native-pdf';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePdfView } from './NativePdfView';

jest.mock('react-native-date-picker', () => jest.fn(() => null));
jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderDatePicker(onChange = jest.fn()) {
  render(<NativeDatePicker value="2027-03-28" label="Date" language="nl" onChange={onChange} />);
  return jest.mocked(DatePicker).mock.lastCall![0];
}

test('the date picker opens at local noon, in the app’s language', () => {
  expect(renderDatePicker()).toMatchObject({ date: new Date(2027, 2, 28, 12), locale: 'nl-NL' });
});

test('the date picker reports the local calendar date', () => {
  const onChange = jest.fn();

  renderDatePicker(onChange).onDateChange?.(new Date(2027, 9, 31, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-10-31');
});

test('the PDF view shows the local file and trusts no extra certificates', () => {
  const file = { uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

  render(<NativePdfView file={file} label="Invoice" onError={jest.fn()} />);

  expect(jest.mocked(Pdf).mock.lastCall?.[0]).toMatchObject({
    source: { uri: file.uri },
    trustAllCerts: false,
  });
});
