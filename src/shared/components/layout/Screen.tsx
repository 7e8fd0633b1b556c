import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../../theme';
import { FieldScrollView } from '../ui/FieldScrollView';

/** The root of every screen. It shrinks for the keyboard on both platforms, as Android draws edge to edge. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  /** The result of usePullToRefresh. */
  refresh?: { refreshing: boolean; onRefresh(): void };
  children: ReactNode;
}

export function ScrollContent({ refresh, children }: ScrollContentProps): ReactElement {
  return (
    <FieldScrollView
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={[styles.content, useListPadding()]}
    >
      {children}
    </FieldScrollView>
  );
}

/** Returns the padding of scrolling content, which keeps its end clear of the home bar and the raised button. */
export function useListPadding(): {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
} {
  return {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: useSafeAreaInsets().bottom + spacing.xxl,
  };
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.md },
});
