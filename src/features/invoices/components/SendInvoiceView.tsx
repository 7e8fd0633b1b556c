import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useDownloadFileQuery,
  useGetInvoiceEmailQuery,
  type Invoice,
  type InvoiceEmail,
} from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import {
  AppText,
  Banner,
  Button,
  Column,
  FieldError,
  FormFooter,
  PdfPreview,
  QueryPlaceholder,
  ScrollContent,
  Segments,
  SendButton,
} from '../../../shared/components';
import { DiscardDialog, FailureBanner, FormTextField, LeaveGuard } from '../../../shared/forms';
import { sizes, spacing } from '../../../theme';
import { useSendInvoice } from '../hooks/useSendInvoice';
import { buildInvoicePdfRequest } from '../invoicePdfRequest';
import { getInvoiceTitle } from '../invoiceText';
import { MissingDetails } from './MissingDetails';
import { MissingDetailsSheet } from './MissingDetailsSheet';
import { PeppolNotice } from './PeppolNotice';

const MESSAGE_LINE_COUNT = 10;

interface Props {
  invoice: Invoice;
  /** Adds a Back button to the footer. It deletes the draft, so the button is disabled offline. */
  onBack?(): void;
  onFinished(): void;
}

/** The PDF and the editable e-mail of an invoice, with the button that issues and sends it. */
export function SendInvoiceView(props: Props): ReactElement {
  const query = useGetInvoiceEmailQuery({ invoiceId: props.invoice.id });
  // A cached text can name an amount that has been paid since, so the form waits for a fresh one.
  const [openedAt] = useState(Date.now);
  if (query.currentData && (query.fulfilledTimeStamp ?? 0) >= openedAt) {
    return <SendInvoiceForm {...props} defaultEmail={query.currentData} />;
  }
  return (
    <ScrollContent>
      <QueryPlaceholder query={query} />
    </ScrollContent>
  );
}

function SendInvoiceForm({
  invoice,
  defaultEmail,
  onBack,
  onFinished,
}: Props & { defaultEmail: InvoiceEmail }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [view, setView] = useState<'pdf' | 'email'>('pdf');
  const [isAddingEmail, setIsAddingEmail] = useState(false);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const pdfQuery = useDownloadFileQuery(buildInvoicePdfRequest(invoice));
  const { form, issueAndShare, isSharing, failure, clearFailure } = useSendInvoice(
    invoice,
    defaultEmail,
    onFinished,
  );
  const shareLabel = t(invoice.number ? 'invoices.share' : 'invoices.send.issueAndShare');

  function reloadPdf(): void {
    setIsAddingEmail(false);
    clearFailure();
    pdfQuery.refetch();
  }

  return (
    <>
      <Column gap="sm" style={styles.controls}>
        {invoice.relationEmail ? (
          <Segments
            label={t('invoices.send.view')}
            value={view}
            onChange={setView}
            options={[
              { value: 'pdf', label: t('invoices.send.preview') },
              { value: 'email', label: t('invoices.send.editMessage') },
            ]}
          />
        ) : (
          <Banner
            tone="info"
            icon="email-off-outline"
            text={t('invoices.send.noEmail')}
            actionLabel={t('invoices.send.addEmail')}
            onPress={() => setIsAddingEmail(true)}
          />
        )}
        {defaultEmail.requiresEInvoice && <PeppolNotice />}
        {failure && (
          <MissingDetails
            fields={failure.fields}
            relationId={invoice.relationId}
            onSaved={reloadPdf}
          />
        )}
      </Column>
      {view === 'pdf' ? (
        <PdfPreview query={pdfQuery} label={getInvoiceTitle(invoice)} />
      ) : (
        <ScrollContent>
          <FormTextField
            control={form.control}
            name="subject"
            label={t('invoices.send.subject')}
            hint={invoice.number ? undefined : t('invoices.send.numberHint')}
          />
          <FormTextField
            control={form.control}
            name="message"
            label={t('invoices.send.message')}
            multiline
            numberOfLines={MESSAGE_LINE_COUNT}
          />
          <SendButton
            variant="secondary"
            icon="share-variant-outline"
            keepsLabel
            label={shareLabel}
            isLoading={isSharing}
            onPress={issueAndShare}
          />
        </ScrollContent>
      )}
      <FormFooter
        summary={
          <>
            {failure?.fields.length === 0 && <FailureBanner error={failure} />}
            {form.hasFieldErrors && <FieldError text={t('errors.codes.validation_failed')} />}
            {invoice.relationEmail && (
              <AppText variant="caption" color="textSecondary">
                {t('invoices.send.to', { email: invoice.relationEmail })}
              </AppText>
            )}
          </>
        }
      >
        {onBack && (
          <Button
            variant="secondary"
            label={t('common.back')}
            disabled={!isOnline}
            onPress={() => (form.hasUnsavedChanges ? setIsConfirmingBack(true) : onBack())}
          />
        )}
        {invoice.relationEmail ? (
          <SendButton
            label={t('invoices.send.submit')}
            isLoading={form.isSaving}
            onPress={form.submit}
            stretch
          />
        ) : (
          <SendButton label={shareLabel} isLoading={isSharing} onPress={issueAndShare} stretch />
        )}
      </FormFooter>
      {isAddingEmail && (
        <MissingDetailsSheet
          relationId={invoice.relationId}
          names={['email']}
          onSaved={reloadPdf}
          onClose={() => setIsAddingEmail(false)}
        />
      )}
      <DiscardDialog
        isVisible={isConfirmingBack}
        onDiscard={() => onBack?.()}
        onClose={() => setIsConfirmingBack(false)}
      />
      <LeaveGuard isActive={form.hasUnsavedChanges && !isSharing} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
});
