import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Row } from '../../../shared/components';
import { radius, spacing } from '../../../theme';

export interface BarSegment {
  color: string;
  /** Percentages of the row's width. */
  start: number;
  length: number;
}

interface Props {
  name: string;
  value: string;
  secondaryValue?: string;
  /** Later segments are drawn over earlier ones. */
  segments: BarSegment[];
}

/** A name and its figures above a horizontal bar. */
export function BarRow({ name, value, secondaryValue, segments }: Props): ReactElement {
  return (
    <Column padding="md" gap="sm">
      <Row gap="xs" wrap style={styles.labels}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="label" tabular>
          {value}
          {secondaryValue ? (
            <AppText variant="caption" color="textSecondary" tabular>
              {` ${secondaryValue}`}
            </AppText>
          ) : null}
        </AppText>
      </Row>
      <View style={segments.length > 0 ? styles.track : styles.hidden}>
        {segments.map(({ color, start, length }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { left: `${start}%`, width: `${length}%`, backgroundColor: color },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  track: { height: spacing.sm },
  hidden: { display: 'none' },
  segment: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.bar / 2 },
});
