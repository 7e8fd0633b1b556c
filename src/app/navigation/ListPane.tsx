import {
  CommonActions,
  NavigationContext,
  useNavigation,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useMemo, type ContextType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenDetailContext } from '../../shared/navigation/openDetail';
import { colors, sizes } from '../../theme';

interface Props {
  /** The state of the root stack. */
  state: NavigationState;
  children: ReactNode;
}

/** Holds a list beside the stack. What the list opens replaces the open detail instead of covering it. */
export function ListPane({ state, children }: Props): ReactElement {
  const rootNavigation = useNavigation();
  const [homeRoute, detailRoute] = state.routes;
  const navigation = useMemo(() => {
    function replaceDetail(name: string, params?: object): void {
      rootNavigation.dispatch({
        ...CommonActions.reset({
          index: 1,
          routes: [homeRoute as PartialState<NavigationState>['routes'][number], { name, params }],
        }),
        target: state.key,
      });
    }
    return { ...rootNavigation, navigate: replaceDetail } as unknown as ContextType<
      typeof NavigationContext
    >;
  }, [rootNavigation, homeRoute, state.key]);

  return (
    <View style={styles.pane}>
      <NavigationContext value={navigation}>
        <OpenDetailContext value={detailRoute}>{children}</OpenDetailContext>
      </NavigationContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: sizes.listPaneWidth, borderRightWidth: 1, borderRightColor: colors.border },
});
