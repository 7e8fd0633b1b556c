import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import type { ProgressPatch } from '../../../services/sync';
import { ActionRow, BottomSheet, Button, Card, TextField } from '../../../shared/components';
import { DiscardDialog } from '../../../shared/forms';
import { SKIP_REASONS } from '../../../shared/utils/skipReasons';
import { useReportProgress } from '../hooks/useReportProgress';

export interface VisitSheet {
  kind: 'note' | 'notPossible';
  visit: Assignment;
}

const MAX_REASON_LENGTH = 500;
const MAX_NOTE_LENGTH = 2000;

/** Asks for a visit's note, or for the reason that it was not possible. */
export function VisitSheets({
  kind,
  visit,
  onClose,
}: VisitSheet & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const reportProgress = useReportProgress(visit);
  const initialText = kind === 'note' ? (visit.completionNote ?? '') : '';
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedText = text.trim();

  async function submitPatch(patch: ProgressPatch): Promise<void> {
    if (await reportProgress(patch)) {
      onClose();
    }
  }

  const skipVisit = (skipReason: string) => submitPatch({ status: 'skipped', skipReason });

  return (
    <BottomSheet
      isVisible
      title={t(kind === 'note' ? 'worklist.note' : 'worklist.whyNotPossible')}
      subtitle={visit.relationName}
      onClose={() => (trimmedText === initialText ? onClose() : setIsConfirmingDiscard(true))}
    >
      {kind === 'note' ? (
        <>
          <TextField
            multiline
            autoFocus
            label={t('worklist.noteLabel')}
            maxLength={MAX_NOTE_LENGTH}
            value={text}
            onChange={setText}
          />
          <Button
            label={t('common.save')}
            onPress={() => submitPatch({ completionNote: trimmedText || null })}
          />
        </>
      ) : (
        <>
          <Card>
            {SKIP_REASONS.map(({ key, icon }) => {
              const reason = t(`common.skipReasons.${key}`);
              return (
                <ActionRow key={key} icon={icon} label={reason} onPress={() => skipVisit(reason)} />
              );
            })}
          </Card>
          <TextField
            label={t('worklist.otherReason')}
            maxLength={MAX_REASON_LENGTH}
            value={text}
            onChange={setText}
          />
          <Button
            label={t('worklist.saveReason')}
            disabled={trimmedText === ''}
            onPress={() => skipVisit(trimmedText)}
          />
        </>
      )}
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
