import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../../theme';
import { useSnackbarClearance } from '../ui/Snackbar';
import { Row } from '../ui/Stack';

interface Props {
  /** Shown above the buttons: totals or an error. */
  summary?: ReactNode;
  /** An optional secondary button, then a stretching primary one. */
  children: ReactNode;
}

export function FormFooter({ summary, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const handleLayout = useSnackbarClearance();
  return (
    <View
      onLayout={handleLayout}
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {summary || null}
      <Row>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
