import { useContext, type ComponentProps, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { DateField, SelectField, SwitchRow, TextField } from '../components';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { describeReason } from './errorMessages';
import { ScreenFormContext } from './FormScreen';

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
  const screenForm = useContext(ScreenFormContext);
  // On a phone the return key only closes the keyboard.
  const submitsOnEnter = useIsWideLayout() && screenForm?.control === control && !props.multiline;
  return (
    <TextField
      onSubmitEditing={submitsOnEnter ? screenForm?.submit : undefined}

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
