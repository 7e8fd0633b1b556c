import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery, type User } from '../../../services/api';
import {
  ActionRow,
  Avatar,
  Badge,
  Card,
  ListItem,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  Tile,
  TitledSection,
} from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { sumItems } from '../../../shared/utils/collections';
import { joinDetails } from '../../../shared/utils/text';
import { formatDecimalHours } from '../capacityHours';

export function EmployeeListScreen({ navigation }: ScreenProps<'Employees'>): ReactElement {
  const { t } = useTranslation();
  const query = useListUsersQuery();
  const refresh = usePullToRefresh(query.refetch);
  const renderRow = (user: User) => <EmployeeRow key={user.id} user={user} />;

  return (
    <Screen>
      <ScreenHeader title={t('settings.menu.Employees.title')} leading="back" />
      <ScrollContent refresh={refresh}>
        <QueryView query={query}>
          {({ items }) => (
            <>
              <TitledSection icon="account-hard-hat-outline" title={t('settings.employees.team')}>
                {items.filter(user => user.active).map(renderRow)}
                <ActionRow
                  icon="account-plus-outline"
                  label={t('settings.employees.invite')}
                  onPress={() => navigation.navigate('EmployeeEditor', {})}
                />
              </TitledSection>
              <Card>
                <ListItem
                  leading={<Tile icon="beach" tone="warning" />}
                  title={t('settings.employees.absences')}
                  subtitle={t('settings.employees.absencesDescription')}
                  onPress={() => navigation.navigate('Absences', {})}
                />
              </Card>
              {items.some(user => !user.active) && (
                <TitledSection
                  icon="account-off-outline"
                  title={t('settings.employees.deactivated')}
                >
                  {items.filter(user => !user.active).map(renderRow)}
                </TitledSection>
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function EmployeeRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hours = formatDecimalHours(sumItems(user.capacityMinutes, minutes => minutes));
  return (
    <ListItem
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={joinDetails(
        t(`settings.roles.${user.role}`),
        user.active && t('settings.employees.weeklyHours', { hours }),
      )}
      trailing={
        user.active && user.invitationPending ? (
          <Badge tone="warning" label={t('settings.employees.invited')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('EmployeeEditor', { userId: user.id })}
    />
  );
}
