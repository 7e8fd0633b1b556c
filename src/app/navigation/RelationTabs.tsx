import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RelationContactTab, RelationHeader, RelationObjectsTab } from '../../features/relations';
import { Screen } from '../../shared/components';
import type { RelationTabParamList, ScreenProps } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<RelationTabParamList>();

export function RelationTabs({ route }: ScreenProps<'RelationDetail'>): ReactElement {
  const { t } = useTranslation();
  const { relationId } = route.params;
  return (
    <Screen>
      <RelationHeader relationId={relationId} />
      <Tabs.Navigator
        initialRouteName="Objects"
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={props => (
          <TabBar
            {...props}
            icons={{
              Contact: ['card-account-details-outline', 'card-account-details'],
              Objects: ['home-city-outline', 'home-city'],
            }}
          />
        )}
      >
        <Tabs.Screen name="Contact" options={{ title: t('relations.contact') }}>
          {() => <RelationContactTab relationId={relationId} />}
        </Tabs.Screen>
        <Tabs.Screen name="Objects" options={{ title: t('relations.objects') }}>
          {() => <RelationObjectsTab relationId={relationId} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
