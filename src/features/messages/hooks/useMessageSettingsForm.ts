import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useUpdateMessageSettingsMutation,
  type MessageSettings,
  type MessageSettingsInput,
} from '../../../services/api';
import { useSnackbar } from '../../../shared/components';
import { requiredText, useApiForm, type ApiForm } from '../../../shared/forms';

const textsSchema = z.object({
  emailSubject: requiredText,
  emailBody: requiredText,
  smsBody: requiredText,
});

const schema = z.object({
  announceEmail: z.boolean(),
  announceSms: z.boolean(),
  leadDays: z.number(),
  templates: z.object({ announcement: textsSchema, moved: textsSchema, cancelled: textsSchema }),
});

export type MessageSettingsForm = ApiForm<MessageSettingsInput, MessageSettingsInput>;

export function useMessageSettingsForm(settings: MessageSettings): MessageSettingsForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [updateSettings] = useUpdateMessageSettingsMutation();
  const { announceEmail, announceSms, leadDays, templates } = settings;
  const form = useApiForm({
    schema,
    defaultValues: { announceEmail, announceSms, leadDays, templates },
    save: messageSettingsInput => updateSettings({ messageSettingsInput }).unwrap(),
    onSaved() {
      showSnackbar({ text: t('common.saved') });
      navigation.goBack();
    },
  });

  // The form opens on cached settings; newer ones replace the fields that were not edited.
  const { reset } = form;
  useEffect(() => {
    reset({ announceEmail, announceSms, leadDays, templates }, { keepDirtyValues: true });
  }, [reset, announceEmail, announceSms, leadDays, templates]);
  return form;
}
