import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDismissReplanAssignmentsMutation,
  useListReplanAssignmentsQuery,
} from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import { Button, useSnackbar } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { BacklogList } from '../components/BacklogList';
import { useSelection } from '../hooks/useSelection';

export function ReplanListScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const runAction = useAction();
  const isOnline = useIsOnline();
  const query = useListReplanAssignmentsQuery({});
  const selection = useSelection();
  const [dismissAssignments, { isLoading }] = useDismissReplanAssignmentsMutation();
  const assignmentIds = [...(selection.selected?.keys() ?? [])];

  function setDismissed(dismissed: boolean): Promise<unknown> {
    return dismissAssignments({ replanDismissal: { assignmentIds, dismissed } }).unwrap();
  }

  async function dismissSelection(): Promise<void> {
    await setDismissed(true);
    selection.clearSelection();
    showSnackbar({
      text: t('planning.replan.dismissed', { count: assignmentIds.length }),
      action: { label: t('common.undo'), onPress: () => runAction(() => setDismissed(false)) },
    });
  }

  return (
    <BacklogList
      kind="replan"
      query={query}
      selection={selection}
      selectionAction={
        <Button
          variant="secondary"
          label={t('planning.replan.dismiss')}
          disabled={!isOnline || assignmentIds.length === 0}
          isLoading={isLoading}
          onPress={() => runAction(dismissSelection)}
        />
      }
    />
  );
}
