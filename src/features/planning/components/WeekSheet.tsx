import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomSheet, IconButton, Row, Touchable } from '../../../shared/components';
import { useIsNarrowLayout } from '../../../shared/hooks';
import { formatDate, getPeriodRange, parseDate, type IsoDate } from '../../../shared/utils/dates';
import { colors, radius, sizes } from '../../../theme';
import { listWeekStarts } from '../period';

interface Props {
  selectedDate: IsoDate;
  onSelect(monday: IsoDate): void;
  onClose(): void;
}

export function WeekSheet({ selectedDate, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(parseDate(selectedDate).isoWeekYear());
  const selectedMonday = getPeriodRange(selectedDate, 'week').from;
  const isNarrow = useIsNarrowLayout();
  return (
    <BottomSheet isVisible title={t('planning.goToWeek')} onClose={onClose}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('planning.previous.year')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading" align="center" stretch>
          {year}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('planning.next.year')}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <View style={styles.grid}>
        {listWeekStarts(year).map((monday, index) => (
          <Touchable
            key={monday}
            aria-label={t('common.weekNumber', { week: index + 1 })}
            onPress={() => onSelect(monday)}
            style={[
              styles.week,
              isNarrow && styles.narrowLayoutWeek,
              monday === selectedMonday && styles.selectedWeek,
            ]}
          >
            <AppText variant="strong">{index + 1}</AppText>
            <AppText variant="small" color="textOnTrack" numberOfLines={1} adjustsFontSizeToFit>
              {formatDate(monday, 'dayMonthShort')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const COLUMN_COUNT = 6;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  week: {
    // Rounded down, so that a row's cells never exceed its width.
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  narrowLayoutWeek: { width: '25%' },
  selectedWeek: { backgroundColor: colors.brandTint },
});
