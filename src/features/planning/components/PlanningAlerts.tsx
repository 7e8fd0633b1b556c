import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PlanningStatus } from '../../../services/api';
import { Banner } from '../../../shared/components';
import { spacing } from '../../../theme';

const MIN_BANNER_WIDTH = 150;

/** The banners for overdue and skipped work. Together they share a row and use short texts. */
function PlanningAlertsView({ status }: { status: PlanningStatus }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { overdueCount, replanCount } = status;
  if (overdueCount + replanCount === 0) {
    return null;
  }
  const isCompact = overdueCount > 0 && replanCount > 0;
  const textKey = isCompact ? 'shortBanner' : 'banner';
  // With large text the banners stack, instead of breaking a word.
  const bannerStyle = { flexGrow: 1, flexBasis: MIN_BANNER_WIDTH * Math.max(fontScale, 1) };
  return (
    <View style={styles.row}>
      {overdueCount > 0 && (
        <View style={bannerStyle}>
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            text={t(`planning.overdue.${textKey}`, { count: overdueCount })}
            isCompact={isCompact}
            onPress={() => navigation.navigate('OverdueList')}
          />
        </View>
      )}
      {replanCount > 0 && (
        <View style={bannerStyle}>
          <Banner
            tone="warning"
            icon="calendar-refresh-outline"
            text={t(`planning.replan.${textKey}`, { count: replanCount })}
            isCompact={isCompact}
            onPress={() => navigation.navigate('ReplanList')}
          />
        </View>
      )}
    </View>
  );
}

export const PlanningAlerts = memo(PlanningAlertsView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
