import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeactivateUserMutation,
  useGetOpenWorkQuery,
  useListUsersQuery,
  type OpenWork,
  type User,
} from '../../../services/api';
import {
  AppText,
  Banner,
  BottomSheet,
  Card,
  ChoiceRow,
  QueryView,
  SendButton,
  useSnackbar,
} from '../../../shared/components';
import { FailureBanner } from '../../../shared/forms';
import { joinDetails } from '../../../shared/utils/text';

interface Props {
  user: User;
  onClose(): void;
}

export function DeactivationSheet({ user, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useGetOpenWorkQuery({ userId: user.id });
  return (
    <BottomSheet
      isVisible
      title={t('settings.deactivation.title', { name: user.name })}
      subtitle={t('settings.deactivation.consequence')}
      onClose={onClose}
    >
      <QueryView query={query}>
        {openWork => <DeactivationForm user={user} openWork={openWork} onClose={onClose} />}
      </QueryView>
    </BottomSheet>
  );
}

function DeactivationForm({
  user,
  openWork,
  onClose,
}: Props & { openWork: OpenWork }): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const users = useListUsersQuery().currentData?.items ?? [];
  const [deactivateUser, { isLoading, error }] = useDeactivateUserMutation();
  const [successorId, setSuccessorId] = useState<string>();
  const colleagues = users.filter(({ id, active }) => active && id !== user.id);
  // Without colleagues the user is the last owner, which the server's refusal explains.
  const needsSuccessor =
    colleagues.length > 0 && openWork.assignmentCount + openWork.seriesCount > 0;

  async function submitDeactivation(): Promise<void> {
    const result = await deactivateUser({ userId: user.id, deactivationInput: { successorId } });
    if (!result.error) {
      onClose();
      showSnackbar({ text: t('settings.deactivation.done', { name: user.name }) });
    }
  }

  return (
    <>
      {needsSuccessor && (
        <>
          <Banner
            tone="warning"
            icon="calendar-alert-outline"
            text={joinDetails(
              t('settings.deactivation.assignmentCount', { count: openWork.assignmentCount }),
              openWork.seriesCount > 0 &&
                t('settings.deactivation.seriesCount', { count: openWork.seriesCount }),
            )}
          />
          <AppText variant="strong">{t('settings.deactivation.successor')}</AppText>
          <Card>
            {colleagues.map(({ id, name }) => (
              <ChoiceRow
                key={id}
                role="radio"
                label={name}
                isChecked={id === successorId}
                onPress={() => setSuccessorId(id)}
              />
            ))}
          </Card>
        </>
      )}
      <FailureBanner error={error} />
      <SendButton
        variant="danger"
        label={t(
          needsSuccessor
            ? 'settings.deactivation.confirmWithHandover'
            : 'settings.deactivation.confirm',
        )}
        disabled={needsSuccessor && !successorId}
        isLoading={isLoading}
        onPress={submitDeactivation}
      />
    </>
  );
}
