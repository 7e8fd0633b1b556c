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
} from '../../../shared/components';
import { SignOutButton } from '../components/SignOutButton';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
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
        <LanguageSegments />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
