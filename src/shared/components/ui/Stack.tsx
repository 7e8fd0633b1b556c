import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../../theme';
import { createTokenStyles } from '../../utils/styles';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
  align?: keyof typeof alignStyles;
  /** Takes the remaining space of the parent. */
  stretch?: boolean;
}

export function Column({ gap, padding, align, stretch, style, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        gap && gapStyles[gap],
        padding && paddingStyles[padding],
        align && alignStyles[align],
        stretch && styles.stretch,
        style,
      ]}
    />
  );
}

interface RowProps extends Props {
  /** Moves the children that do not fit to the next line. */
  wrap?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const gapStyles = createTokenStyles(spacing, gap => ({ gap }));
const paddingStyles = createTokenStyles(spacing, padding => ({ padding }));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  stretch: { flex: 1, minWidth: 0 },
});
