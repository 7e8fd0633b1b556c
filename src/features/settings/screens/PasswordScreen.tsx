import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useChangePasswordMutation } from '../../../services/api';
import { Banner, Card, Column } from '../../../shared/components';
import { FormScreen, FormTextField, useApiForm } from '../../../shared/forms';
import { useCloseWithMessage } from '../hooks/useCloseWithMessage';

// Spaces are part of a password, so it is not trimmed.
const password = z.string().min(1, 'required');
const schema = z.object({ currentPassword: password, password });

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const closeWithMessage = useCloseWithMessage();
  const [changePassword] = useChangePasswordMutation();
  const form = useApiForm({
    schema,
    defaultValues: { currentPassword: '', password: '' },
    save: passwordChangeInput => changePassword({ passwordChangeInput }).unwrap(),
    onSaved: () => closeWithMessage(t('settings.password.changed')),
  });

  return (
    <FormScreen
      title={t('settings.password.change')}
      submitLabel={t('settings.password.save')}
      form={form}
    >
      <Card>
        <Column gap="md" padding="md">
          <FormTextField
            control={form.control}
            name="currentPassword"
            kind="password"
            label={t('settings.password.current')}
            autoComplete="current-password"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            control={form.control}
            name="password"
            kind="password"
            label={t('settings.password.new')}
            hint={t('errors.reasons.password_too_short')}
            autoComplete="new-password"
          />
        </Column>
      </Card>
      <Banner tone="info" icon="information-outline" text={t('settings.password.consequence')} />
    </FormScreen>
  );
}
