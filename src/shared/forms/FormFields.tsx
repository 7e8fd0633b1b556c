import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { DateField, SelectField, SwitchRow, TextField } from '../components';
import { describeReason } from './errorMessages';

interface Binding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

type Bound<Props, Input extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'error'> &
  Binding<Input, Output>;

function useBoundField<Input extends FieldValues, Output>(binding: Binding<Input, Output>) {
  const { field, fieldState } = useController<Input, Path<Input>, Output>(binding);
  const reason = fieldState.error?.message;
  return { field, error: reason === undefined ? undefined : describeReason(reason) };
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof TextField>, Input, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof DateField>, Input, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return <DateField {...props} value={field.value} onChange={field.onChange} error={error} />;
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof SelectField>, Input, Output>): ReactElement {
  const { field, error } = useBoundField({ control, name });
  return <SelectField {...props} value={field.value} onChange={field.onChange} error={error} />;
}

export function FormSwitchRow<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof SwitchRow>, Input, Output>): ReactElement {
  const { field } = useBoundField({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
