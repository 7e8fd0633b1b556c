import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissRefusals, useSyncDispatch, type RefusedChange } from '../../../services/sync';
import { Banner } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { groupItems } from '../../../shared/utils/collections';

function describeCause(errorCode: string, t: TFunction): string {
  if (errorCode === 'not_found') {
    return t('worklist.refusal.removed');
  }
  return t(
    errorCode === 'already_invoiced' ? 'worklist.refusal.invoiced' : 'worklist.refusal.invalid',
  );
}

/** Describes the refused changes of one assignment, including what the cleaner typed. */
function describeRefusals(changes: RefusedChange[], t: TFunction): string {
  const { relationName: name, errorCode } = changes[changes.length - 1];
  const typedTexts = changes.flatMap(({ patch }) => patch.completionNote ?? patch.skipReason ?? []);
  const isReported = changes.some(change => change.isReported);
  return [
    t('worklist.refusal.title', { name }),
    describeCause(errorCode, t),
    ...typedTexts.map(text => t('worklist.refusal.youWrote', { text })),
    t(isReported ? 'worklist.refusal.reported' : 'worklist.refusal.tellOffice'),
  ].join(' ');
}

export function RefusalBanners({ refused }: { refused: RefusedChange[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useSyncDispatch();
  const runAction = useAction();
  return (
    <>
      {[...groupItems(refused, change => change.assignmentId)].map(([assignmentId, changes]) => (
        <Banner
          key={assignmentId}
          tone="danger"
          icon="alert-circle-outline"
          text={describeRefusals(changes, t)}
          actionLabel={t('worklist.refusal.dismiss')}
          onPress={() => runAction(() => dispatch(dismissRefusals(assignmentId)))}
        />
      ))}
    </>
  );
}
