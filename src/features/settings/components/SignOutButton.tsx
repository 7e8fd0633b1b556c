import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useLogoutMutation } from '../../../services/api';
import { signedOut } from '../../../services/session';
import { useIsOnline } from '../../../services/sync';
import { Button } from '../../../shared/components';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [logout, { isLoading }] = useLogoutMutation();

  async function signOut(): Promise<void> {
    // A session that cannot be revoked now expires on the server when it stays unused.
    if (isOnline) {
      await logout();
    }
    dispatch(signedOut());
  }

  return (
    <Button
      variant="secondaryDanger"
      icon="logout"
      label={t('settings.signOut')}
      isLoading={isLoading}
      onPress={signOut}
    />
  );
}
