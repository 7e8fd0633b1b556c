import { useTranslation } from 'react-i18next';
import { useUpdateRelationMutation } from '../../../services/api';
import { useSnackbar } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';

/** Returns a function that deactivates or reactivates a relation and reports the result. */
export function useRelationActivation(relationId: string): (active: boolean) => Promise<void> {
  const { t } = useTranslation();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const [updateRelation] = useUpdateRelationMutation();
  return active =>
    runAction(async () => {
      await updateRelation({ relationId, relationPatch: { active } }).unwrap();
      showSnackbar({
        text: t(active ? 'relations.removal.reactivated' : 'relations.removal.deactivated'),
      });
    });
}
