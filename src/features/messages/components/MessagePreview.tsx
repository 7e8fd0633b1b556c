import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePreviewMessageQuery, type Channel, type MessageTexts } from '../../../services/api';
import { AppText, Banner, Column } from '../../../shared/components';
import { describeFailure } from '../../../shared/forms';
import { useDebouncedValue } from '../../../shared/hooks';
import { joinDetails } from '../../../shared/utils/text';
import { colors } from '../../../theme';
import { MessageBubble } from './MessageBubble';

interface Props {
  channel: Channel;
  texts: MessageTexts;
}

/** The template filled with example values. The last preview stays while the next one loads. */
export function MessagePreview({ channel, texts }: Props): ReactElement {
  const { t } = useTranslation();
  const { emailSubject, emailBody, smsBody } = texts;
  const messageTexts = useDebouncedValue(
    useMemo(() => ({ emailSubject, emailBody, smsBody }), [emailSubject, emailBody, smsBody]),
  );
  const { data: preview, error, refetch } = usePreviewMessageQuery({ messageTexts });

  if (error) {
    return (
      <Column padding="md">
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          text={describeFailure(error)}
          actionLabel={t('common.retry')}
          onPress={refetch}
        />
      </Column>
    );
  }
  if (!preview) {
    return (
      <Column padding="xxl">
        <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
      </Column>
    );
  }
  return (
    <Column padding="md" gap="sm">
      <MessageBubble
        subject={channel === 'email' ? preview.texts.emailSubject : null}
        body={preview.texts[`${channel}Body`]}
      />
      {channel === 'sms' && (
        <AppText variant="label" color="textSecondary">
          {joinDetails(
            t('messages.preview.length', { count: preview.smsLength }),
            t('messages.preview.parts', { count: preview.smsPartCount }),
          )}
        </AppText>
      )}
      {channel === 'sms' && preview.smsUnicodeCharacters.length > 0 && (
        <Banner
          tone="warning"
          icon="information-outline"
          text={t('messages.preview.unicode', {
            characters: preview.smsUnicodeCharacters.join(' '),
          })}
        />
      )}
      {preview.unknownPlaceholders.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={t('messages.preview.unknown', { names: preview.unknownPlaceholders.join(', ') })}
        />
      )}
    </Column>
  );
}
