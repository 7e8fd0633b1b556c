import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useReactivateUserMutation,
  useResendInvitationMutation,
  type User,
} from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import { ActionRow, Card, useSnackbar } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { DeactivationSheet } from './DeactivationSheet';

export function EmployeeActions({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const [resendInvitation, { isLoading: isResending }] = useResendInvitationMutation();
  const [reactivateUser, { isLoading: isReactivating }] = useReactivateUserMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function sendInvitation(): Promise<void> {
    await resendInvitation({ userId: user.id }).unwrap();
    showSnackbar({ text: t('settings.employees.invitationSent', { email: user.email }) });
  }

  async function restoreAccess(): Promise<void> {
    await reactivateUser({ userId: user.id }).unwrap();
    showSnackbar({ text: t('settings.employees.reactivated', { name: user.name }) });
  }

  return (
    <>
      {user.active ? (
        <Card>
          {user.invitationPending && (
            <ActionRow
              icon="email-fast-outline"
              label={t('settings.employees.resendInvitation')}
              disabled={!isOnline || isResending}
              onPress={() => runAction(sendInvitation)}
            />
          )}
          <ActionRow
            icon="beach"
            label={t('settings.employees.absences')}
            onPress={() => navigation.navigate('Absences', { employeeId: user.id })}
          />
          <ActionRow
            icon="account-off-outline"
            label={t('settings.deactivation.open')}
            isDestructive
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      ) : (
        <Card>
          <ActionRow
            icon="account-check-outline"
            label={t('settings.employees.reactivate')}
            disabled={!isOnline || isReactivating}
            onPress={() => runAction(restoreAccess)}
          />
        </Card>
      )}
      {isSheetOpen && <DeactivationSheet user={user} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
