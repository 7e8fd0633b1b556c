import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceListScreen } from '../../features/invoices';
import { PlanningScreen } from '../../features/planning';
import { RelationListScreen } from '../../features/relations';
import { MoreScreen } from '../../features/settings';
import type { AdminTabParamList, ScreenProps } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<AdminTabParamList>();

export function AdminTabs({ navigation }: ScreenProps<'AdminHome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => (
        <TabBar
          {...props}
          icons={{
            Planning: ['calendar-month-outline', 'calendar-month'],
            Relations: ['account-group-outline', 'account-group'],
            Invoices: ['file-document-outline', 'file-document'],
            More: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
          }}
          raisedAction={{
            label: t('assignments.new'),
            onPress: () => navigation.navigate('AssignmentEditor', {}),
          }}
        />
      )}
    >
      <Tabs.Screen
        name="Planning"
        component={PlanningScreen}
        options={{ title: t('planning.title') }}
      />
      <Tabs.Screen
        name="Relations"
        component={RelationListScreen}
        options={{ title: t('relations.title') }}
      />
      <Tabs.Screen
        name="Invoices"
        component={InvoiceListScreen}
        options={{ title: t('invoices.title') }}
      />
      <Tabs.Screen name="More" component={MoreScreen} options={{ title: t('settings.more') }} />
    </Tabs.Navigator>
  );
}
