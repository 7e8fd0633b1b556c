import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../services/session';
import { useIsWideLayout } from '../../shared/hooks';
import { colors, sizes } from '../../theme';
import { ListPane } from './ListPane';
import { findListTab } from './listTabs';
import { ADMIN_TABS, EMPLOYEE_TABS } from './tabs';
import { TopNavigationBar } from './TopNavigationBar';

interface Props {
  /** The state of the root stack, whose first route holds the tabs. */
  state: NavigationState;
  children: ReactNode;
}

/**
 * Surrounds the root stack with the top navigation bar and the selected tab's list, in the wide
 * layout. The stack keeps its position in the tree, so rotating a tablet loses no screen state.
 */
export function WideFrame({ state, children }: Props): ReactElement {
  const navigation = useNavigation();
  const role = useProfile()?.role;
  const isFramed = useIsWideLayout() && role !== undefined;
  const insets = useSafeAreaInsets();
  const paneInsets = useMemo(() => (isFramed ? { ...insets, top: 0 } : insets), [insets, isFramed]);

  const isAdmin = role === 'admin';
  const tabs = isAdmin ? ADMIN_TABS : EMPLOYEE_TABS;
  const [homeRoute, detailRoute] = state.routes;
  const selectedTab = getFocusedRouteNameFromRoute(homeRoute) ?? Object.keys(tabs)[0];
  const List = isFramed && isAdmin ? findListTab(selectedTab)?.List : undefined;
  // Only the planning has a use for the whole width.
  const isColumn = isFramed && !List && (!isAdmin || detailRoute !== undefined);

  return (
    <View style={styles.frame}>
      {isFramed && (
        <TopNavigationBar
          tabs={tabs}
          selectedTab={selectedTab}
          onSelectTab={screen =>
            navigation.dispatch(StackActions.popTo(homeRoute.name, { screen }))
          }
          onAddAssignment={isAdmin ? () => navigation.navigate('AssignmentEditor', {}) : undefined}
        />
      )}
      <SafeAreaInsetsContext value={paneInsets}>
        <View style={[styles.panes, isColumn && styles.column]}>
          {List && (
            <ListPane state={state}>
              <List />
            </ListPane>
          )}
          <View style={styles.detailPane}>{children}</View>
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.pageMaxWidth,
  },
  column: {
    maxWidth: sizes.detailMaxWidth,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  detailPane: { flex: 1 },
});
