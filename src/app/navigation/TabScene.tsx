import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../shared/hooks';

/** Hides an inactive tab in the wide layout, so that the Tab key cannot focus its controls. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isHidden = useIsWideLayout() && !isFocused;
  return <View style={isHidden ? styles.hidden : styles.visible}>{children}</View>;
}

/** The screenLayout of a tab navigator. */
export function renderTabScene({ children }: { children: ReactNode }): ReactElement {
  return <TabScene>{children}</TabScene>;
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
