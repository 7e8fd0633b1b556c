import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import type { StatisticsPeriod, TurnoverInterval } from '../../../services/api';
import { AppText, Touchable } from '../../../shared/components';
import { colors, radius, sizes, spacing, typography } from '../../../theme';
import {
  buildAxis,
  buildSegments,
  calculateRange,
  formatTick,
  getPosition,
  type Axis,
} from '../chartScale';
import { describeTurnover, formatColumnLabel, formatInterval } from '../labels';
import { SERIES_COLORS } from './Legend';

interface Props {
  period: StatisticsPeriod;
  intervals: TurnoverInterval[];
  selectedIndex: number | null;
  onSelect(index: number): void;
}

const MAX_LABEL_SCALE = 1.15;

/** Stacked columns. Every length is a percentage, so the chart fits any container. */
export function ColumnChart({ period, intervals, selectedIndex, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const markers = intervals.map(interval => interval.lastYearRealizedCents);
  const axis = buildAxis(calculateRange(intervals, markers));
  return (
    <View role="group" aria-label={t('statistics.chart')} style={styles.chart}>
      <View aria-hidden style={styles.grid}>
        {axis.ticks.map(tick => (
          <View key={tick} style={[styles.gridRow, { bottom: `${getPosition(tick, axis)}%` }]}>
            <View style={[styles.gridLine, tick === 0 && styles.zeroLine]} />
            <AxisLabel text={formatTick(tick, axis)} style={styles.tickLabel} />
          </View>
        ))}
      </View>
      {intervals.map((interval, index) => (
        <Touchable
          key={interval.from}
          aria-label={describeTurnover(formatInterval(interval.from, period), interval)}
          onPress={() => onSelect(index)}
          style={styles.column}
        >
          {index === selectedIndex && <View style={styles.selection} />}
          <StackedColumn interval={interval} axis={axis} />
          <AxisLabel text={formatColumnLabel(interval.from, period)} style={styles.columnLabel} />
        </Touchable>
      ))}
    </View>
  );
}

function StackedColumn({ interval, axis }: { interval: TurnoverInterval; axis: Axis }) {
  const lastYearCents = interval.lastYearRealizedCents;
  return (
    <View style={styles.track}>
      {buildSegments(interval, axis).map(({ series, start, length }) => (
        <View
          key={series}
          style={[
            styles.segment,
            { bottom: `${start}%`, height: `${length}%`, backgroundColor: SERIES_COLORS[series] },
            interval[series] > 0 &&
              (series === 'expectedCents' || interval.expectedCents <= 0) &&
              styles.topSegment,
          ]}
        />
      ))}
      {lastYearCents !== 0 && (
        <View style={[styles.marker, { bottom: `${getPosition(lastYearCents, axis)}%` }]} />
      )}
    </View>
  );
}

function AxisLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }) {
  return (
    <AppText
      variant="small"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={style}
    >
      {text}
    </AppText>
  );
}

const LABEL_HEIGHT = typography.small.lineHeight;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: spacing.sm, paddingLeft: sizes.chartAxis },
  grid: { position: 'absolute', top: 0, left: 0, right: 0, height: sizes.chart },
  gridRow: { position: 'absolute', left: 0, right: 0 },
  gridLine: { height: 1, marginLeft: sizes.chartAxis, backgroundColor: colors.border },
  zeroLine: { backgroundColor: colors.inputBorder },
  tickLabel: { position: 'absolute', top: -LABEL_HEIGHT / 2 },
  column: { flex: 1, alignItems: 'center', paddingBottom: LABEL_HEIGHT + spacing.sm },
  columnLabel: {
    position: 'absolute',
    bottom: spacing.xxs,
    width: spacing.xxxl,
    textAlign: 'center',
    pointerEvents: 'none',
  },
  selection: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radius.bar,
    backgroundColor: colors.selectedRow,
  },
  track: { width: '62%', maxWidth: spacing.xxxl, height: sizes.chart },
  segment: { position: 'absolute', left: 0, right: 0 },
  topSegment: { borderTopLeftRadius: radius.bar, borderTopRightRadius: radius.bar },
  marker: {
    position: 'absolute',
    left: '-20%',
    right: '-20%',
    height: spacing.xxs,
    backgroundColor: SERIES_COLORS.lastYearRealizedCents,
  },
});
