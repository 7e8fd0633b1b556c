import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanningScreen } from '../../features/planning';
import type { AdminTabParamList, ScreenProps } from '../../shared/navigation/routes';
import { useOverdueReminders } from '../useOverdueReminders';
import { HomeTabBar } from './HomeTabBar';
import { ListTab } from './listTabs';
import { ADMIN_TABS } from './tabs';
import { renderTabScene } from './TabScene';

const Tabs = createBottomTabNavigator<AdminTabParamList>();

export function AdminTabs({ navigation }: ScreenProps<'AdminHome'>): ReactElement {
  const { t } = useTranslation();
  useOverdueReminders();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabScene}
      tabBar={props => (
        <HomeTabBar
          {...props}
          tabs={ADMIN_TABS}
          raisedAction={{
            label: t('assignments.new'),
            onPress: () => navigation.navigate('AssignmentEditor', {}),
          }}
        />
      )}
    >
      <Tabs.Screen name="Planning" component={PlanningScreen} />
      <Tabs.Screen name="Relations" component={ListTab} />
      <Tabs.Screen name="Invoices" component={ListTab} />
      <Tabs.Screen name="More" component={ListTab} />
    </Tabs.Navigator>
  );
}
