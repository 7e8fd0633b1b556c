import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../shared/components';
import { colors, radius, spacing } from '../../../theme';

export const SERIES_COLORS = {
  realizedCents: colors.brand,
  expectedCents: colors.brandLight,
  lastYearRealizedCents: colors.text,
};

/** Names a series beside the mark with which the charts draw it. */
export function Legend({ series }: { series: keyof typeof SERIES_COLORS }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <View
        style={[
          series === 'lastYearRealizedCents' ? styles.dash : styles.dot,
          { backgroundColor: SERIES_COLORS[series] },
        ]}
      />
      <AppText variant="caption" color="textSecondary">
        {t(`statistics.series.${series}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  dash: { width: spacing.sm, height: spacing.xxs },
});
