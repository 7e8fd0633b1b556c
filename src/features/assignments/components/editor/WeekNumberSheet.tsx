import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText, BottomSheet, Button, FilterPills, Row } from '../../../../shared/components';
import { useIsNarrowLayout } from '../../../../shared/hooks';
import { toggleValue } from '../../../../shared/utils/collections';
import { formatDate, parseDate, toIsoDate, type IsoDate } from '../../../../shared/utils/dates';
import { listWeekNumbers } from '../../../../shared/utils/recurrence';
import { Chips } from './Chips';

interface Props {
  startDate: IsoDate;
  /** In ascending order. */
  weeks: number[];
  onChange(weeks: number[]): void;
  onClose(): void;
}

const COLUMN_COUNT = 6;
const NARROW_COLUMN_COUNT = 4;
const SHORTCUT_STEPS = [3, 4, 5, 6, 8, 12, 13];
// An ISO week belongs to the month and the year of its Thursday.
const THURSDAY = 4;

/** A grid of the year's weeks. Every tap is passed on at once, so closing loses nothing. */
export function WeekNumberSheet({ startDate, weeks, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const [anchorWeek, setAnchorWeek] = useState(weeks[0] ?? parseDate(startDate).isoWeek());
  const shortcuts = [
    { label: t('assignments.evenWeeks'), weeks: listWeekNumbers(2, 2) },
    { label: t('assignments.oddWeeks'), weeks: listWeekNumbers(1, 2) },
    ...SHORTCUT_STEPS.map(step => ({
      label: t('assignments.everyWeeks', { step }),
      weeks: listWeekNumbers(((anchorWeek - 1) % step) + 1, step),
    })),
  ];

  function toggleWeek(week: number): void {
    setAnchorWeek(week);
    onChange(toggleValue(weeks, week).sort((a, b) => a - b));
  }

  function formatWeekMonth(week: number): string {
    // Week 53 of a shorter year would fall in January.
    const thursday = parseDate(startDate).isoWeek(Math.min(week, 52)).isoWeekday(THURSDAY);
    return formatDate(toIsoDate(thursday), 'monthShort');
  }

  return (
    <BottomSheet isVisible isFullHeight title={t('assignments.weekNumbers')} onClose={onClose}>
      <FilterPills
        label={t('assignments.weekShortcuts')}
        options={shortcuts.map(({ label }, index) => ({ label, value: index }))}
        value={shortcuts.findIndex(shortcut => shortcut.weeks.join() === weeks.join())}
        onChange={index => onChange(shortcuts[index].weeks)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('assignments.shortcutAnchor', { week: anchorWeek })}
      </AppText>
      <ScrollView>
        <Chips
          role="checkbox"
          label={t('assignments.weekNumbers')}
          columnCount={isNarrow ? NARROW_COLUMN_COUNT : COLUMN_COUNT}
          options={listWeekNumbers(1, 1).map(week => ({
            value: week,
            label: t('assignments.weekShort', { week }),
            hint: formatWeekMonth(week),
            accessibilityLabel: t('common.weekNumber', { week }),
          }))}
          selectedValues={weeks}
          onPress={toggleWeek}
        />
      </ScrollView>
      <Row>
        <Button variant="secondary" label={t('common.clear')} onPress={() => onChange([])} />
        <Button
          label={t('assignments.useWeeks', { count: weeks.length })}
          onPress={onClose}
          stretch
        />
      </Row>
    </BottomSheet>
  );
}
