import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { FormProvider, useForm, type UseFormReturn } from 'react-hook-form';
import { fillFields, pressControl } from '../../../../../dev/jest/renderApp';
import { i18n } from '../../../../i18n';
import { buildWeeklyRuleValues, type RuleValues } from '../../formSchemas';
import { IntervalField } from './IntervalField';

const RULE = buildWeeklyRuleValues('2027-01-08');

beforeAll(() => i18n.changeLanguage('en'));

function renderField(interval: string): UseFormReturn<RuleValues> {
  let form!: UseFormReturn<RuleValues>;
  function Form(): ReactElement {
    form = useForm({ defaultValues: { ...RULE, interval } });
    return (
      <FormProvider {...form}>
        <IntervalField unit="week" />
      </FormProvider>
    );
  }
  render(<Form />);
  return form;
}

test('a reload that changes a custom interval to a preset selects that preset', () => {
  const form = renderField('3');

  act(() => form.reset({ ...RULE, interval: '1' }));

  expect(screen.getByRole('radio', { name: '1' })).toBeChecked();
});

test('the input stays while its text passes through a preset', async () => {
  renderField('10');

  await fillFields({ 'Number of weeks': '1' });

  expect(screen.getByLabelText('Number of weeks')).toHaveDisplayValue('1');
});

test('choosing another number empties the input instead of repeating the preset', async () => {
  renderField('1');

  await pressControl('radio', 'Another number');

  expect(screen.getByRole('radio', { name: 'Another number' })).toBeChecked();
  expect(screen.getByLabelText('Number of weeks')).toHaveDisplayValue('');
});

test('typing a preset selects that preset', async () => {
  renderField('10');

  await fillFields({ 'Number of weeks': '1' });

  expect(screen.getByRole('radio', { name: '1' })).toBeChecked();
});
