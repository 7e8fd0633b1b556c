import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, DateSheet, IconButton, MetricsHeader } from '../../../shared/components';
import { useIsWideLayout } from '../../../shared/hooks';
import { sizes, spacing } from '../../../theme';
import type { PlanningView } from '../hooks/usePlanningView';
import { describePeriod } from '../period';
import { UnitSegments } from './UnitSegments';
import { WeekSheet } from './WeekSheet';

function PlanningHeaderView({ view }: { view: PlanningView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [openSheet, setOpenSheet] = useState<'menu' | 'date' | 'week' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <MetricsHeader
        {...describePeriod(view.date, view.unit)}
        actions={
          <>
            {isWide && (
              <View style={styles.segments}>
                <UnitSegments value={view.unit} onChange={view.selectUnit} />
              </View>
            )}
            <IconButton
              variant="onBrand"
              icon="chevron-left"
              label={t(`planning.previous.${view.unit}`)}
              onPress={() => view.stepPeriod(-1)}
            />
            <IconButton
              variant="onBrand"
              icon="calendar-today"
              label={t('planning.goTo')}
              onPress={() => setOpenSheet('menu')}
            />
            <IconButton
              variant="onBrand"
              icon="chevron-right"
              label={t(`planning.next.${view.unit}`)}
              onPress={() => view.stepPeriod(1)}
            />
          </>
        }
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('planning.goTo')}
        onClose={closeSheet}
        actions={[
          {
            icon: 'calendar-today',
            label: t('common.today'),
            onPress: () => view.selectDate(view.today),
          },
          {
            icon: 'calendar-search',
            label: t('planning.goToDate'),
            onPress: () => setOpenSheet('date'),
          },
          {
            icon: 'calendar-week',
            label: t('planning.goToWeek'),
            onPress: () => setOpenSheet('week'),
          },
          {
            icon: 'beach',
            label: t('planning.absence.title'),
            onPress: () => navigation.navigate('Absences', {}),
          },
        ]}
      />
      {openSheet === 'date' && (
        <DateSheet
          title={t('planning.goToDate')}
          initialDate={view.date}
          onClose={closeSheet}
          onSelect={date => {
            closeSheet();
            view.selectDate(date);
            if (view.unit === 'year') {
              view.selectUnit('week');
            }
          }}
        />
      )}
      {openSheet === 'week' && (
        <WeekSheet
          selectedDate={view.date}
          onClose={closeSheet}
          onSelect={monday => {
            closeSheet();
            view.openPeriod(monday, 'week');
          }}
        />
      )}
    </>
  );
}

export const PlanningHeader = memo(PlanningHeaderView);

const styles = StyleSheet.create({
  segments: { width: sizes.dialogMaxWidth, marginRight: spacing.lg },
});
