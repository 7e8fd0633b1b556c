import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FormFooter, Screen, ScreenHeader, ScrollContent, SendButton } from '../components';
import { describeFailure } from './errorMessages';
import { LeaveGuard } from './LeaveGuard';
import type { SubmitState } from './useApiForm';

type ScreenForm = SubmitState & { control?: unknown };

/** The form that the surrounding FormScreen submits. */
export const ScreenFormContext = createContext<ScreenForm | null>(null);

interface Props {
  title: string;
  /** Names the result, such as "Save 3 assignments". */
  submitLabel: string;
  form: ScreenForm;
  headerActions?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitLabel,
  form,
  headerActions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const canRetry = form.failure !== null && form.failure.kind !== 'refused';
  // In the header, whose height is unchanged by it: a taller footer would cover the focused field.
  const fieldErrorText =
    form.hasFieldErrors && !form.failure ? t('errors.codes.validation_failed') : undefined;
  return (
    <Screen>
      <ScreenHeader
        title={title}
        errorText={fieldErrorText}
        leading="close"
        actions={headerActions}
      />
      <ScreenFormContext value={form}>
        <ScrollContent>{children}</ScrollContent>
      </ScreenFormContext>
      <FormFooter
        summary={
          form.failure && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              text={describeFailure(form.failure)}
            />
          )
        }
      >
        <SendButton
          label={canRetry ? t('common.retry') : submitLabel}
          isLoading={form.isSaving}
          onPress={form.submit}
          stretch
        />
      </FormFooter>
      <LeaveGuard isActive={form.hasUnsavedChanges} />
    </Screen>
  );
}
