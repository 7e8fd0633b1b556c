import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendTestMessageMutation, type Channel, type MessageTexts } from '../../../services/api';
import { useProfile } from '../../../services/session';
import {
  ActionRow,
  Banner,
  BottomSheet,
  SendButton,
  TextField,
  useSnackbar,
} from '../../../shared/components';
import { describeFailure } from '../../../shared/forms';

interface Props {
  channel: Channel;
  texts: MessageTexts;
}

/** Sends the unsaved template to the user: by e-mail to their own address, by SMS to a typed number. */
export function TestMessageAction({ channel, texts }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const email = useProfile()?.email;
  const [isOpen, setIsOpen] = useState(false);
  const [phone, setPhone] = useState('');
  const [sendTestMessage, { isLoading, error, reset }] = useSendTestMessageMutation();
  const errorText = error && describeFailure(error);

  function closeSheet(): void {
    setIsOpen(false);
    reset();
  }

  async function sendMessage(): Promise<void> {
    const result = await sendTestMessage({ testMessageInput: { channel, texts, phone } });
    if (!result.error) {
      closeSheet();
      showSnackbar({ text: t('messages.test.queued', { to: channel === 'sms' ? phone : email }) });
    }
  }

  return (
    <>
      <ActionRow
        icon="send-outline"
        label={t('messages.test.open')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('messages.test.title')}
        subtitle={channel === 'email' ? t('messages.to', { to: email }) : undefined}
        onClose={closeSheet}
      >
        {channel === 'sms' ? (
          <TextField
            kind="phone"
            autoComplete="tel"
            maxLength={40}
            label={t('messages.test.phone')}
            value={phone}
            onChange={setPhone}
            error={errorText}
          />
        ) : (
          errorText && <Banner tone="danger" icon="alert-circle-outline" text={errorText} />
        )}
        <SendButton label={t('messages.test.send')} isLoading={isLoading} onPress={sendMessage} />
      </BottomSheet>
    </>
  );
}
