import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MoreScreen } from '../../features/settings';
import { WorkListScreen } from '../../features/worklist';
import type { EmployeeTabParamList } from '../../shared/navigation/routes';
import { HomeTabBar } from './HomeTabBar';
import { EMPLOYEE_TABS } from './tabs';
import { renderTabScene } from './TabScene';

const Tabs = createBottomTabNavigator<EmployeeTabParamList>();

export function EmployeeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabScene}
      tabBar={props => <HomeTabBar {...props} tabs={EMPLOYEE_TABS} />}
    >
      <Tabs.Screen name="Today">{() => <WorkListScreen period="day" />}</Tabs.Screen>
      <Tabs.Screen name="Week">{() => <WorkListScreen period="week" />}</Tabs.Screen>
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
