import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';

interface Props {
  /** Wraps below the text when it would leave that too narrow. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The lines of text that take the remaining width of a list row. */
export function RowText({ trailing, children }: Props): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const text = <View style={[styles.text, isNarrow && styles.narrowLayoutText]}>{children}</View>;
  return trailing ? (
    <View style={styles.wrappingRow}>
      {text}
      {trailing}
    </View>
  ) : (
    text
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.listTextMinWidth },
  // Holds a long word at a large text size.
  narrowLayoutText: { flexBasis: sizes.narrowListTextMinWidth },
  wrappingRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
