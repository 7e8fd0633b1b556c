import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  toApiFailure,
  useIssueInvoiceMutation,
  useSendInvoiceMutation,
  type ApiFailure,
  type Invoice,
  type InvoiceEmail,
} from '../../../services/api';
import { useSnackbar } from '../../../shared/components';
import { requiredText, useApiForm, type ApiForm } from '../../../shared/forms';
import { useFileExport } from '../../../shared/hooks';
import { buildInvoicePdfRequest } from '../invoicePdfRequest';

const schema = z.object({ subject: requiredText, message: requiredText });

type EmailText = z.infer<typeof schema>;

interface InvoiceSender {
  form: ApiForm<EmailText, EmailText>;
  /** Issues the invoice without e-mailing it and offers its PDF to other apps. */
  issueAndShare(): Promise<void>;
  isSharing: boolean;
  /** The failure of the latest attempt, by either route. */
  failure: ApiFailure | undefined;
  clearFailure(): void;
}

export function useSendInvoice(
  invoice: Invoice,
  defaultEmail: InvoiceEmail,
  onFinished: () => void,
): InvoiceSender {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [sendInvoice, sendResult] = useSendInvoiceMutation();
  const [issueInvoice, issueResult] = useIssueInvoiceMutation();
  const { exportFile } = useFileExport();
  const [isSharing, setIsSharing] = useState(false);
  const error = issueResult.error ?? sendResult.error;

  const form = useApiForm({
    schema,
    defaultValues: { subject: defaultEmail.subject, message: defaultEmail.message },
    save(sendInvoiceInput) {
      issueResult.reset();
      return sendInvoice({ invoiceId: invoice.id, sendInvoiceInput }).unwrap();
    },
    onSaved(sent) {
      showSnackbar({
        text: t('invoices.send.done', { number: sent.number, email: sent.relationEmail }),
      });
      onFinished();
    },
  });

  function clearFailure(): void {
    sendResult.reset();
    issueResult.reset();
  }

  async function issueAndShare(): Promise<void> {
    clearFailure();
    setIsSharing(true);
    const { data: issued } = await issueInvoice({ invoiceId: invoice.id });
    if (issued) {
      showSnackbar({ text: t('invoices.send.issued', { number: issued.number }) });
      await exportFile(buildInvoicePdfRequest(issued));
      onFinished();
    }
    setIsSharing(false);
  }

  return {
    form,
    issueAndShare,
    isSharing,
    failure: error ? toApiFailure(error) : undefined,
    clearFailure,
  };
}
