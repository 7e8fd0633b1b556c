import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { RelationInvoicesTab, RelationPaymentsTab } from '../../features/invoices';
import { RelationContactTab, RelationHeader, RelationObjectsTab } from '../../features/relations';
import { Screen } from '../../shared/components';
import type { RelationTabParamList, ScreenProps } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';
import { RELATION_TABS } from './tabs';

const Tabs = createBottomTabNavigator<RelationTabParamList>();

export function RelationTabs({ route }: ScreenProps<'RelationDetail'>): ReactElement {
  const { relationId } = route.params;
  return (
    <Screen>
      <RelationHeader relationId={relationId} />
      <Tabs.Navigator
        initialRouteName="Objects"
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} tabs={RELATION_TABS} />}
      >
        <Tabs.Screen name="Contact">
          {() => <RelationContactTab relationId={relationId} />}
        </Tabs.Screen>
        <Tabs.Screen name="Objects">
          {() => <RelationObjectsTab relationId={relationId} />}
        </Tabs.Screen>
        <Tabs.Screen name="RelationInvoices">
          {() => <RelationInvoicesTab relationId={relationId} />}
        </Tabs.Screen>
        <Tabs.Screen name="RelationPayments">
          {() => <RelationPaymentsTab relationId={relationId} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
