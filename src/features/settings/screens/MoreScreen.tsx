import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../services/session';
import {
  Avatar,
  Badge,
  Card,
  LanguageSegments,
  ListItem,
  Screen,
  ScreenHeader,
  ScrollContent,
  Tile,
} from '../../../shared/components';
import { AdminMenu } from '../components/AdminMenu';
import { BlockedRemindersBanner } from '../components/BlockedRemindersBanner';
import { SignOutButton } from '../components/SignOutButton';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const isAdmin = profile?.role === 'admin';

  return (
    <Screen>
      <ScreenHeader title={t('settings.more')} />
      <ScrollContent>
        {profile && (
          <Card>
            <ListItem
              leading={<Avatar name={profile.name} />}
              title={profile.name}
              subtitle={profile.companyName}
              trailing={<Badge tone="info" label={t(`settings.roles.${profile.role}`)} />}
            />
          </Card>
        )}
        {isAdmin && <BlockedRemindersBanner />}
        {isAdmin && <AdminMenu />}
        <Card>
          <ListItem
            leading={<Tile icon="shield-account-outline" tone="neutral" />}
            title={t('settings.profile.title')}
            subtitle={t(
              isAdmin ? 'settings.profile.adminDescription' : 'settings.profile.description',
            )}
            detailKey="Profile"
            onPress={() => navigation.navigate('Profile')}
          />
        </Card>
        <LanguageSegments />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
