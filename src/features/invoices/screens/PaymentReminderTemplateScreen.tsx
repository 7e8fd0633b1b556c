import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useGetPaymentReminderTemplateQuery,
  useSavePaymentReminderTemplateMutation,
  type PaymentReminderTemplate,
} from '../../../services/api';
import {
  AppText,
  Button,
  Column,
  Field,
  PlaceholderChips,
  PlaceholderScreen,
  TitledSection,
  useSnackbar,
} from '../../../shared/components';
import { FormScreen, FormTextField, requiredText, useApiForm } from '../../../shared/forms';

const BODY_LINE_COUNT = 10;

const schema = z.object({ subject: requiredText, body: requiredText });

export function PaymentReminderTemplateScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetPaymentReminderTemplateQuery();
  if (!query.currentData) {
    return <PlaceholderScreen title={t('invoices.reminder.title')} query={query} />;
  }
  return <TemplateForm template={query.currentData} />;
}

function TemplateForm({ template }: { template: PaymentReminderTemplate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [saveTemplate] = useSavePaymentReminderTemplateMutation();
  const bodySelection = useRef({ start: Infinity, end: Infinity });
  const placeholderLabels: Record<string, string> = t('invoices.reminder.placeholders', {
    returnObjects: true,
  });
  const getPlaceholderLabel = (placeholder: string) =>
    placeholderLabels[placeholder.slice(1, -1)] ?? placeholder;
  const form = useApiForm({
    schema,
    defaultValues: { subject: template.subject, body: template.body },
    save: paymentReminderTemplateInput => saveTemplate({ paymentReminderTemplateInput }).unwrap(),
    onSaved() {
      showSnackbar({ text: t('common.saved') });
      navigation.goBack();
    },
  });

  function insertPlaceholder(placeholder: string): void {
    const body = form.getValues('body');
    const { start, end } = bodySelection.current;
    form.setValue('body', body.slice(0, start) + placeholder + body.slice(end), {
      shouldDirty: true,
    });
    bodySelection.current = { start: start + placeholder.length, end: start + placeholder.length };
  }

  function restoreDefault(): void {
    form.setValue('subject', template.defaultSubject, { shouldDirty: true });
    form.setValue('body', template.defaultBody, { shouldDirty: true });
  }

  return (
    <FormScreen title={t('invoices.reminder.title')} submitLabel={t('common.save')} form={form}>
      <FormTextField control={form.control} name="subject" label={t('invoices.send.subject')} />
      <FormTextField
        control={form.control}
        name="body"
        label={t('invoices.send.message')}
        multiline
        numberOfLines={BODY_LINE_COUNT}
        onSelectionChange={event => (bodySelection.current = event.nativeEvent.selection)}
      />
      <Field label={t('invoices.reminder.insert')}>
        <PlaceholderChips
          placeholders={template.placeholders.map(value => ({
            value,
            label: getPlaceholderLabel(value),
          }))}
          onSelect={insertPlaceholder}
        />
      </Field>
      <TitledSection icon="scale-balance" title={t('invoices.reminder.statutory')}>
        <Column padding="md" gap="sm">
          <AppText variant="label">{t('invoices.reminder.statutoryHint')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {template.statutoryText.replace(/\{\w+\}/g, match => `[${getPlaceholderLabel(match)}]`)}
          </AppText>
        </Column>
      </TitledSection>
      <Button
        variant="link"
        icon="restore"
        label={t('invoices.reminder.restore')}
        onPress={restoreDefault}
      />
    </FormScreen>
  );
}
