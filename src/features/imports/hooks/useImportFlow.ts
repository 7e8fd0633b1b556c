import { useCallback, useState } from 'react';
import { toApiFailure, type ApiFailure, type ImportJob } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { useAction } from '../../../shared/hooks';
import { useCheckImportMutation, useConfirmImportMutation, type ImportUpload } from '../importApi';

export type ImportState =
  | { step: 'template' }
  /** failure is absent while the file is being checked. */
  | { step: 'file'; upload: ImportUpload; failure?: ApiFailure }
  | { step: 'check'; upload: ImportUpload; job: ImportJob; failure?: ApiFailure }
  | { step: 'result'; job: ImportJob };

export interface ImportFlow {
  state: ImportState;
  isConfirming: boolean;
  pickFile(): void;
  checkFile(upload: ImportUpload): void;
  confirmImport(pricesIncludeVat: boolean): void;
  restart(): void;
}

export function useImportFlow(): ImportFlow {
  const { files } = useDevice();
  const runAction = useAction();
  const [state, setState] = useState<ImportState>({ step: 'template' });
  const [sendCheck] = useCheckImportMutation();
  const [sendConfirmation, { isLoading: isConfirming }] = useConfirmImportMutation();
  const restart = useCallback(() => setState({ step: 'template' }), []);

  async function checkFile(upload: ImportUpload): Promise<void> {
    const pendingState: ImportState = { step: 'file', upload };
    setState(pendingState);
    const { data: job, error } = await sendCheck(upload);
    const nextState: ImportState = job
      ? { step: 'check', upload, job }
      : { step: 'file', upload, failure: toApiFailure(error) };
    // The user may have gone back or picked another file in the meantime.
    setState(current => (current === pendingState ? nextState : current));
  }

  async function confirmImport(pricesIncludeVat: boolean): Promise<void> {
    if (state.step === 'check') {
      const { data: job, error } = await sendConfirmation({ ...state.upload, pricesIncludeVat });
      setState(job ? { step: 'result', job } : { ...state, failure: toApiFailure(error) });
    }
  }

  function pickFile(): void {
    runAction(async () => {
      const file = await files.pickFile('spreadsheet');
      if (file) {
        await checkFile({ file });
      }
    });
  }

  return {
    state,
    isConfirming,
    pickFile,
    checkFile,
    confirmImport,
    restart,
  };
}
