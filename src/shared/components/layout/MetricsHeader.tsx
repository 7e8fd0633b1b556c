import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface Metric {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
}

/** The number of tiles that can share a row in the narrow layout. */
const MAX_NARROW_TILE_COUNT = 3;

/** The pinned part of the brand header. Its MetricsPanel scrolls away with the content. */
export function MetricsHeader(props: Omit<ScreenHeaderProps, 'onBrand'>): ReactElement {
  return <ScreenHeader {...props} onBrand />;
}

/** The collapsing part of the brand header: the first child of content that has the list padding. */
export function MetricsPanel({
  metrics,
  note,
  children,
}: {
  metrics: Metric[];
  /** Explains what the metrics include or leave out. */
  note?: string;
  children?: ReactNode;
}): ReactElement {
  const hasTwoColumns = useIsNarrowLayout() && metrics.length > MAX_NARROW_TILE_COUNT;
  return (
    <View style={styles.panel}>
      <View style={styles.overscrollFill} />
      {children}
      <Row gap="sm" align="stretch" wrap>
        {metrics.map(({ label, value }) => (
          <View key={label} accessible style={[styles.tile, hasTwoColumns && styles.halfRowTile]}>
            <AppText variant="heading" color="onBrand" align="center">
              {value ?? '–'}
            </AppText>
            <AppText variant="small" color="onBrand" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </Row>
      {note ? (
        <AppText variant="small" color="onBrandSecondary" align="center">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginHorizontal: -sizes.gutter,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.brand,
  },
  // Closes the gap that iOS opens above the content when it is pulled down.
  overscrollFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    height: '400%',
    backgroundColor: colors.brand,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.onBrandTile,
  },
  halfRowTile: { flexBasis: '40%' },
});
