import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MessageSettings } from '../../../services/api';
import {
  ActionRow,
  AppText,
  Banner,
  Column,
  FilterPills,
  Segments,
  TitledSection,
} from '../../../shared/components';
import { joinDetails } from '../../../shared/utils/text';
import type { MessageSettingsForm } from '../hooks/useMessageSettingsForm';
import { CHANNELS, FIELDS_BY_CHANNEL, KINDS, type TemplateKey } from '../templateFields';
import { MessagePreview } from './MessagePreview';
import { TemplateFields } from './TemplateFields';
import { TestMessageAction } from './TestMessageAction';

interface Props {
  form: MessageSettingsForm;
  settings: MessageSettings;
}

const TEMPLATE_KEYS = KINDS.flatMap(kind => CHANNELS.map(channel => ({ kind, channel })));

/** Edits and previews one of the six templates at a time. */
export function TemplateSection({ form, settings }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ kind, channel }, setTemplateKey] = useState<TemplateKey>(TEMPLATE_KEYS[0]);
  const texts = useWatch({ control: form.control, name: 'templates' })[kind];
  const { errors } = useFormState({ control: form.control });
  const defaultTexts = settings.defaultTemplates[kind];
  const fields = FIELDS_BY_CHANNEL[channel];

  const hiddenInvalidKeys = TEMPLATE_KEYS.filter(
    key =>
      (key.kind !== kind || key.channel !== channel) &&
      FIELDS_BY_CHANNEL[key.channel].some(field => errors.templates?.[key.kind]?.[field]),
  );

  function restoreDefaultTexts(): void {
    for (const field of fields) {
      form.setValue(`templates.${kind}.${field}`, defaultTexts[field], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <FilterPills
        label={t('messages.kind')}
        options={KINDS.map(value => ({ value, label: t(`messages.kinds.${value}`) }))}
        value={kind}
        onChange={value => setTemplateKey({ kind: value, channel })}
      />
      {hiddenInvalidKeys.map(key => (
        <Banner
          key={key.kind + key.channel}
          tone="danger"
          icon="alert-circle-outline"
          text={t('messages.checkTemplate', {
            name: joinDetails(
              t(`messages.kinds.${key.kind}`),
              t(`messages.channels.${key.channel}`),
            ),
          })}
          onPress={() => setTemplateKey(key)}
        />
      ))}
      <TitledSection icon="pencil-outline" title={t('messages.text')}>
        <Column padding="md" gap="md">
          <AppText variant="caption" color="textSecondary">
            {t(`messages.kindHints.${kind}`)}
          </AppText>
          <Segments
            label={t('messages.channel')}
            options={CHANNELS.map(value => ({ value, label: t(`messages.channels.${value}`) }))}
            value={channel}
            onChange={value => setTemplateKey({ kind, channel: value })}
          />
          <TemplateFields key={kind + channel} form={form} kind={kind} channel={channel} />
        </Column>
        {fields.some(field => texts[field] !== defaultTexts[field]) && (
          <ActionRow
            icon="restore"
            label={t('messages.restoreDefault')}
            onPress={restoreDefaultTexts}
          />
        )}
      </TitledSection>
      <TitledSection icon="eye-outline" title={t('messages.preview.title')}>
        <MessagePreview channel={channel} texts={texts} />
        {(channel === 'email' || settings.smsConfigured) && (
          <TestMessageAction channel={channel} texts={texts} />
        )}
      </TitledSection>
    </>
  );
}
