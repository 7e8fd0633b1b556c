import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMessageSettingsQuery, type MessageSettings } from '../../../services/api';
import {
  Banner,
  Column,
  IconButton,
  PlaceholderScreen,
  TitledSection,
} from '../../../shared/components';
import { FormScreen, FormSelectField, FormSwitchRow } from '../../../shared/forms';
import { TemplateSection } from '../components/TemplateSection';
import { useMessageSettingsForm } from '../hooks/useMessageSettingsForm';

const MAX_LEAD_DAYS = 14;
const LEAD_DAYS = Array.from({ length: MAX_LEAD_DAYS }, (_, index) => index + 1);

export function MessageSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetMessageSettingsQuery();
  return query.currentData ? (
    <SettingsForm settings={query.currentData} />
  ) : (
    <PlaceholderScreen title={t('messages.title')} query={query} />
  );
}

function SettingsForm({ settings }: { settings: MessageSettings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useMessageSettingsForm(settings);
  const { control } = form;
  return (
    <FormScreen
      title={t('messages.title')}
      submitLabel={t('messages.save')}
      form={form}
      headerActions={
        <IconButton
          icon="history"
          label={t('messages.log.title')}
          onPress={() => navigation.navigate('MessageLog', {})}
        />
      }
    >
      {!settings.smsConfigured && (
        <Banner tone="warning" icon="message-off-outline" text={t('messages.smsNotConfigured')} />
      )}
      <TitledSection icon="bell-outline" title={t('messages.sending')}>
        <FormSwitchRow control={control} name="announceEmail" label={t('messages.byEmail')} />
        <FormSwitchRow control={control} name="announceSms" label={t('messages.bySms')} />
        <Column padding="md">
          <FormSelectField
            control={control}
            name="leadDays"
            label={t('messages.leadDays')}
            hint={t('messages.leadDaysHint')}
            options={LEAD_DAYS.map(count => ({
              value: count,
              label: t('messages.daysAhead', { count }),
            }))}
          />
        </Column>
      </TitledSection>
      <TemplateSection form={form} settings={settings} />
    </FormScreen>
  );
}
