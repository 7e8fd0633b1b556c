import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components';
import { colors, radius, sizes } from '../../../theme';
import { getFilledFraction, isOverCapacity, type Workload } from '../occupancy';

interface BarProps {
  workload: Workload | undefined;
  /** Gives the bar a fixed width, for the end of a row. Otherwise it fills its column. */
  isInline?: boolean;
}

/** Decorative: the text or the label beside it states the occupancy. */
export function OccupancyBar({ workload, isInline }: BarProps): ReactElement {
  return (
    <View style={[styles.track, isInline ? styles.inline : styles.block]}>
      {workload && (
        <View
          style={[
            styles.fill,
            isOverCapacity(workload) && styles.overCapacity,
            { width: `${getFilledFraction(workload) * 100}%` },
          ]}
        />
      )}
    </View>
  );
}

/** Text about a workload, in red when it is over capacity. */
export function OccupancyText({
  workload,
  children,
}: {
  workload: Workload;
  children: string;
}): ReactElement {
  const isOver = isOverCapacity(workload);
  return (
    <AppText
      variant={isOver ? 'label' : 'caption'}
      color={isOver ? 'danger' : 'textOnTrack'}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.bar,
    borderRadius: radius.bar,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  inline: { width: sizes.touchTarget },
  block: { alignSelf: 'stretch' },
  fill: { height: '100%', borderRadius: radius.bar, backgroundColor: colors.occupancy },
  overCapacity: { backgroundColor: colors.overCapacity },
  text: { flexShrink: 1 },
});
