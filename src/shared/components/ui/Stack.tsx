import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { spacing } from '../../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
  align?: FlexAlignType;
  /** Takes the remaining space of the parent. */
  stretch?: boolean;
}

export function Column({ gap, padding, align, stretch, style, ...props }: Props): ReactElement {
  const layout = {
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
  };
  return <View {...props} style={[layout, stretch && styles.stretch, style]} />;
}

export function Row({ gap = 'md', align = 'center', style, ...props }: Props): ReactElement {
  return <Column {...props} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stretch: { flex: 1, minWidth: 0 },
});
