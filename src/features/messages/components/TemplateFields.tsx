import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageTexts } from '../../../services/api';
import { PlaceholderChips } from '../../../shared/components';
import { FormTextField } from '../../../shared/forms';
import type { MessageSettingsForm } from '../hooks/useMessageSettingsForm';
import { FIELDS_BY_CHANNEL, type TemplateKey } from '../templateFields';

interface Selection {
  field: keyof MessageTexts;
  start: number;
  end: number;
}

const PLACEHOLDER_NAMES = ['relation', 'date', 'week', 'object'] as const;

const INPUT_PROPS = {
  emailSubject: { maxLength: 300 },
  emailBody: { maxLength: 5000, multiline: true, rows: 9 },
  smsBody: { maxLength: 600, multiline: true, rows: 4 },
};

/** The inputs of one template, with chips that insert a placeholder at the cursor. */
export function TemplateFields({
  form,
  kind,
  channel,
}: TemplateKey & { form: MessageSettingsForm }): ReactElement {
  const { t } = useTranslation();
  const selection = useRef<Selection>({ field: `${channel}Body`, start: Infinity, end: Infinity });

  function insertPlaceholder(placeholder: string): void {
    const { field, start, end } = selection.current;
    const name = `templates.${kind}.${field}` as const;
    const text = form.getValues(name);
    const textThroughCursor = text.slice(0, start) + placeholder;
    form.setValue(name, textThroughCursor + text.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
    selection.current = { field, start: textThroughCursor.length, end: textThroughCursor.length };
  }

  return (
    <>
      {FIELDS_BY_CHANNEL[channel].map(field => (
        <FormTextField
          key={field}
          control={form.control}
          name={`templates.${kind}.${field}`}
          label={t(`messages.fields.${field}`)}
          {...INPUT_PROPS[field]}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = { field, ...nativeEvent.selection };
          }}
        />
      ))}
      <PlaceholderChips
        placeholders={PLACEHOLDER_NAMES.map(name => ({
          value: `{${name}}`,
          label: t(`messages.placeholders.${name}`),
        }))}
        onSelect={insertPlaceholder}
      />
    </>
  );
}
