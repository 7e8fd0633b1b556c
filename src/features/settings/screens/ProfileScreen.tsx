import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery, useUpdateProfileMutation, type Profile } from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import {
  ActionRow,
  Avatar,
  Card,
  ListItem,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  SwitchRow,
  TitledSection,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetProfileQuery();
  return (
    <Screen>
      <ScreenHeader title={t('settings.profile.title')} leading="back" />
      <ScrollContent>
        <QueryView query={query}>
          {profile => (
            <>
              <Card>
                <ListItem
                  leading={<Avatar name={profile.name} />}
                  title={profile.name}
                  subtitle={profile.email}
                />
                <ActionRow
                  icon="lock-outline"
                  label={t('settings.password.change')}
                  onPress={() => navigation.navigate('Password')}
                />
              </Card>
              {profile.role === 'admin' && <ReminderSection profile={profile} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function ReminderSection({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const runAction = useAction();
  const [updateProfile, { originalArgs, isError }] = useUpdateProfileMutation();
  const chosenValue = isError ? undefined : originalArgs?.profilePatch.overdueEmail;
  return (
    <TitledSection icon="bell-outline" title={t('settings.profile.reminders')}>
      <SwitchRow
        label={t('settings.profile.overdueEmail')}
        hint={t('settings.profile.overdueEmailHint')}
        value={chosenValue ?? profile.overdueEmail}
        disabled={!isOnline}
        onChange={overdueEmail =>
          runAction(() => updateProfile({ profilePatch: { overdueEmail } }).unwrap())
        }
      />
    </TitledSection>
  );
}
