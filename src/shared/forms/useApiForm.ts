import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { toApiFailure, type ApiFailure } from '../../services/api';

interface Options<Input extends FieldValues, Output, Result> {
  /** Name the fields as the API does, so that the server's errors appear beside them. */
  schema: ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  save(values: Output): Promise<Result>;
  /** Runs once the form no longer guards against leaving. */
  onSaved(result: Result): void;
}

export interface SubmitState {
  submit(): Promise<void>;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
  hasFieldErrors: boolean;
  /** A failure that belongs to no field of the form. */
  failure: ApiFailure | null;
}

export type ApiForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  SubmitState;

/** A form that saves through the API. A failed save keeps everything that was typed. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  save,
  onSaved,
}: Options<Input, Output, Result>): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const [saved, setSaved] = useState<{ result: Result } | null>(null);

  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) {
      notifySaved(saved.result);
    }
  }, [saved]);

  function showFailure({ fields, ...apiFailure }: ApiFailure): void {
    const formFields = fields.filter(
      ({ field }) =>
        field in form.getValues() || form.getValues(field as Path<Input>) !== undefined,
    );
    formFields.forEach(({ field, reason }, index) =>
      form.setError(field as Path<Input>, { message: reason }, { shouldFocus: index === 0 }),
    );
    const otherFields = fields.filter(field => !formFields.includes(field));
    if (formFields.length === 0 || otherFields.length > 0) {
      setFailure({ ...apiFailure, fields: otherFields });
    }
  }

  const submit = form.handleSubmit(async values => {
    setFailure(null);
    try {
      const result = await save(values);
      form.reset(form.getValues());
      setSaved({ result });
    } catch (error) {
      showFailure(toApiFailure(error));
    }
  });

  const { isSubmitting, isDirty, errors } = form.formState;
  return {
    ...form,
    submit: () => submit(),
    isSaving: isSubmitting,
    hasUnsavedChanges: isDirty,
    hasFieldErrors: Object.keys(errors).length > 0,
    failure,
  };
}
