import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../services/session';
import { AppText, MetricsHeader } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { formatDate, formatDateRange, parseDate } from '../../../shared/utils/dates';
import { capitalizeText, getFirstName, getInitials, joinDetails } from '../../../shared/utils/text';
import { colors, radius, sizes, spacing } from '../../../theme';
import { getWorkRange, type WorkPeriod } from '../visitSections';

interface Props {
  period: WorkPeriod;
  hasBackButton?: boolean;
}

export function WorkListHeader({ period, hasBackButton }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useProfile()?.name ?? '';
  const range = getWorkRange(period, useToday());
  const isDay = period === 'day';
  return (
    <MetricsHeader
      title={
        isDay
          ? t('common.today')
          : t('common.weekNumber', { week: parseDate(range.from).isoWeek() })
      }
      subtitle={joinDetails(
        isDay ? capitalizeText(formatDate(range.from, 'weekdayDayMonth')) : formatDateRange(range),
        getFirstName(name),
      )}
      leading={hasBackButton ? 'back' : undefined}
      avatar={
        !hasBackButton && (
          <View aria-hidden style={styles.avatar}>
            <AppText variant="label" color="onBrand" allowFontScaling={false}>
              {getInitials(name)}
            </AppText>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    marginRight: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.brandDark,
  },
});
