import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreScreen } from '../../features/settings';
import { WorkListScreen } from '../../features/worklist';
import type { EmployeeTabParamList } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<EmployeeTabParamList>();

export function EmployeeTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => (
        <TabBar
          {...props}
          icons={{
            Today: ['clipboard-check-outline', 'clipboard-check'],
            Week: ['calendar-week-outline', 'calendar-week'],
            More: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
          }}
        />
      )}
    >
      <Tabs.Screen name="Today" options={{ title: t('common.today') }}>
        {() => <WorkListScreen period="day" />}
      </Tabs.Screen>
      <Tabs.Screen name="Week" options={{ title: t('common.week') }}>
        {() => <WorkListScreen period="week" />}
      </Tabs.Screen>
      <Tabs.Screen name="More" component={MoreScreen} options={{ title: t('settings.more') }} />
    </Tabs.Navigator>
  );
}
