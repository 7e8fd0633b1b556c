import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RelationInvoicesTab, RelationPaymentsTab } from '../../features/invoices';
import { RelationContactTab, RelationHeader, RelationObjectsTab } from '../../features/relations';
import { Row, Screen } from '../../shared/components';
import { useIsWideLayout } from '../../shared/hooks';
import type { RelationTabParamList, ScreenProps } from '../../shared/navigation/routes';
import { colors, spacing } from '../../theme';
import { TabBar } from './TabBar';
import { RELATION_TABS } from './tabs';
import { renderTabScene } from './TabScene';
import { TopTabs } from './TopTabs';

const Tabs = createBottomTabNavigator<RelationTabParamList>();

export function RelationTabs({ route }: ScreenProps<'RelationDetail'>): ReactElement {
  const isWide = useIsWideLayout();
  const { relationId } = route.params;
  return (
    <Screen>
      <RelationHeader relationId={relationId} />
      <Tabs.Navigator
        initialRouteName="Objects"
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'top' : 'bottom' }}
        screenLayout={renderTabScene}
        tabBar={props =>
          isWide ? (
            <Row style={styles.topTabs}>
              <TopTabs
                tabs={RELATION_TABS}
                selectedTab={props.state.routes[props.state.index].name}
                onSelectTab={name => props.navigation.navigate(name)}
                onBrand
              />
            </Row>
          ) : (
            <TabBar {...props} tabs={RELATION_TABS} />
          )
        }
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

const styles = StyleSheet.create({
  topTabs: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.brand,
  },
});
