import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useLogoutMutation } from '../../../services/api';
import { signedOut } from '../../../services/session';
import { selectPendingCount, useIsOnline } from '../../../services/sync';
import { Button, ConfirmDialog } from '../../../shared/components';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const pendingCount = useSelector(selectPendingCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const [logout, { isLoading }] = useLogoutMutation();

  async function signOut(): Promise<void> {
    setIsConfirming(false);
    // A session that cannot be revoked now expires on the server when it stays unused.
    if (isOnline) {
      await logout();
    }
    dispatch(signedOut());
  }

  return (
    <>
      <Button
        variant="secondaryDanger"
        icon="logout"
        label={t('settings.signOut')}
        isLoading={isLoading}
        onPress={() => (pendingCount > 0 ? setIsConfirming(true) : signOut())}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('worklist.pendingChanges', { count: pendingCount })}
        message={t('worklist.signOut.message')}
        confirmLabel={t('worklist.signOut.confirm')}
        cancelLabel={t('worklist.signOut.cancel')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
