import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetUserQuery, type User } from '../../../services/api';
import {
  AppText,
  Banner,
  Card,
  Column,
  Field,
  PlaceholderScreen,
} from '../../../shared/components';
import { FormScreen, FormSelectField, FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CapacitySection } from '../components/CapacitySection';
import { EmployeeActions } from '../components/EmployeeActions';
import { ROLES, useEmployeeForm } from '../hooks/useEmployeeForm';

export function EmployeeEditorScreen({ route }: ScreenProps<'EmployeeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useGetUserQuery(userId ? { userId } : skipToken);
  if (userId && !query.currentData) {
    return <PlaceholderScreen title={t('settings.roles.employee')} query={query} />;
  }
  return <EmployeeEditor user={query.currentData} />;
}

function EmployeeEditor({ user }: { user?: User }): ReactElement {
  const { t } = useTranslation();
  const form = useEmployeeForm(user);
  const { control } = form;
  const isInvitationOpen = user?.active && user.invitationPending;

  return (
    <FormScreen
      title={user?.name ?? t('settings.employees.invite')}
      submitLabel={t(user ? 'settings.employees.save' : 'settings.employees.sendInvitation')}
      form={form}
    >
      {isInvitationOpen && (
        <Banner
          tone="warning"
          icon="email-outline"
          text={t('settings.employees.invitationPending')}
        />
      )}
      {user?.active === false && (
        <Banner
          tone="neutral"
          icon="account-off-outline"
          text={t('settings.employees.deactivatedNotice')}
        />
      )}
      <Card>
        <Column gap="md" padding="md">
          <FormTextField
            control={control}
            name="name"
            kind="name"
            label={t('settings.employees.name')}
          />
          {!user || isInvitationOpen ? (
            <FormTextField
              control={control}
              name="email"
              kind="email"
              label={t('auth.email')}
              hint={t('settings.employees.emailHint')}
            />
          ) : (
            <Field label={t('auth.email')}>
              <AppText selectable>{user.email}</AppText>
            </Field>
          )}
          <FormSelectField
            control={control}
            name="role"
            label={t('settings.employees.role')}
            options={ROLES.map(role => ({
              value: role,
              label: t(`settings.roles.${role}`),
              hint: t(`settings.roleDescriptions.${role}`),
            }))}
          />
        </Column>
      </Card>
      <CapacitySection control={control} />
      {user && <EmployeeActions user={user} />}
    </FormScreen>
  );
}
