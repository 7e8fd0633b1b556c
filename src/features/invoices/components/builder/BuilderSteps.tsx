import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState, type ReactElement } from 'react';
import {
  useDeleteInvoiceMutation,
  useGetInvoiceQuery,
  type Invoice,
  type Relation,
} from '../../../../services/api';
import { LeaveGuard } from '../../../../shared/forms';
import { useAction, useAndroidBack } from '../../../../shared/hooks';
import { hasTypedInput, useInvoiceBuilder } from '../../hooks/useInvoiceBuilder';
import { SendInvoiceView } from '../SendInvoiceView';
import { BuilderHeader } from './BuilderHeader';
import { RecipientStep } from './RecipientStep';
import { WorkStep } from './WorkStep';

interface Props {
  relation: Relation;
  onChangeRelation(): void;
}

/** The steps that follow the choice of a relation. They share one selection. */
export function BuilderSteps({ relation, onChangeRelation }: Props): ReactElement {
  const navigation = useNavigation();
  const runAction = useAction();
  const [step, setStep] = useState<'work' | 'recipient'>('work');
  const [draft, setDraft] = useState<Invoice>();
  const builder = useInvoiceBuilder(relation, draft !== undefined);
  const { currentData: reloadedDraft } = useGetInvoiceQuery(
    draft ? { invoiceId: draft.id } : skipToken,
  );
  const [deleteInvoice] = useDeleteInvoiceMutation();
  const showWorkStep = useCallback(() => setStep('work'), []);
  useAndroidBack(step === 'recipient' && !draft, showWorkStep);

  async function discardDraft(invoiceId: string): Promise<void> {
    await deleteInvoice({ invoiceId }).unwrap();
    setDraft(undefined);
  }

  if (draft) {
    return (
      <>
        <BuilderHeader step="send" />
        <SendInvoiceView
          invoice={reloadedDraft ?? draft}
          onBack={() => runAction(() => discardDraft(draft.id))}
          onFinished={navigation.goBack}
        />
      </>
    );
  }
  return (
    <>
      <BuilderHeader step={step} />
      {step === 'work' ? (
        <WorkStep builder={builder} onBack={onChangeRelation} onNext={() => setStep('recipient')} />
      ) : (
        <RecipientStep builder={builder} onBack={showWorkStep} onCreated={setDraft} />
      )}
      <LeaveGuard isActive={hasTypedInput(builder.choices)} />
    </>
  );
}
