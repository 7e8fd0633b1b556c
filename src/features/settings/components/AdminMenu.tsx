import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetCompanyQuery,
  useListCategoriesQuery,
  useListUsersQuery,
  type Company,
} from '../../../services/api';
import { Card, ListItem, Tile, type IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';

export function AdminMenu(): ReactElement {
  const { t } = useTranslation();
  const company = useGetCompanyQuery().currentData;
  const activeUserCount = useListUsersQuery().currentData?.items.filter(user => user.active).length;
  const categoryNames = useListCategoriesQuery().currentData?.items.map(category => category.name);

  return (
    <>
      <Card>
        <MenuRow route="WorkList" icon="clipboard-check-outline" />
        <MenuRow route="Statistics" icon="chart-bar" tone="success" />
        <MenuRow route="Import" icon="tray-arrow-down" tone="warning" />
        <MenuRow
          route="Accounting"
          icon="book-open-outline"
          tone="accent"
          summary={company?.accountingLink && t('settings.summaries.accountingOn')}
        />
      </Card>
      <Card>
        <MenuRow route="CompanySettings" icon="office-building-outline" />
        <MenuRow
          route="Employees"
          icon="account-hard-hat-outline"
          summary={
            activeUserCount !== undefined && t('settings.summaries.employees', { activeUserCount })
          }
        />
        <MenuRow route="Categories" icon="tag-outline" summary={categoryNames?.join(', ')} />
        <MenuRow
          route="MessageSettings"
          icon="message-text-outline"
          summary={company && t(`settings.summaries.channels.${getChannelChoice(company)}`)}
        />
      </Card>
    </>
  );
}

function getChannelChoice({
  announceEmail,
  announceSms,
}: Company): 'both' | 'email' | 'sms' | 'none' {
  if (announceEmail) {
    return announceSms ? 'both' : 'email';
  }
  return announceSms ? 'sms' : 'none';
}

interface MenuRowProps {
  route:
    | 'WorkList'
    | 'Statistics'
    | 'Import'
    | 'Accounting'
    | 'CompanySettings'
    | 'Employees'
    | 'Categories'
    | 'MessageSettings';
  icon: IconName;
  tone?: Tone;
  /** The current setting, which replaces the row's description. */
  summary?: string | false;
}

function MenuRow({ route, icon, tone, summary }: MenuRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      leading={<Tile icon={icon} tone={tone} />}
      title={t(`settings.menu.${route}.title`)}
      subtitle={summary || t(`settings.menu.${route}.description`)}
      detailKey={route}
      onPress={() => navigation.navigate(route)}
    />
  );
}
