import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DayOccupancy } from '../../../services/api';
import { AppText, Column, IconButton, Row } from '../../../shared/components';
import type { IsoDate } from '../../../shared/utils/dates';
import { getFirstName, joinDetails } from '../../../shared/utils/text';
import { sizes, spacing } from '../../../theme';
import {
  describeOccupancy,
  formatEmployeeOccupancy,
  formatOccupancy,
  isOverCapacity,
} from '../occupancy';
import { formatDayHeading } from '../period';
import { OccupancyBar, OccupancyText } from './OccupancyBar';

interface Props {
  date: IsoDate;
  occupancy: DayOccupancy | undefined;
  onOpenMenu(date: IsoDate): void;
}

function DayHeadingView({ date, occupancy, onOpenMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const employees = occupancy?.employees ?? [];
  // With one employee the day's own figure says the same.
  const overbooked = employees.length > 1 ? employees.filter(isOverCapacity) : [];
  return (
    <Column>
      <Row gap="sm">
        <AppText role="heading" variant="strong" style={styles.title}>
          {formatDayHeading(date)}
        </AppText>
        {occupancy && (
          <OccupancyText workload={occupancy}>
            {occupancy.capacityMinutes > 0
              ? describeOccupancy(occupancy)
              : formatOccupancy(occupancy)}
          </OccupancyText>
        )}
        <Column style={styles.bar}>
          <OccupancyBar workload={occupancy} />
        </Column>
        <Column style={styles.menu}>
          <DayMenuButton date={date} onPress={() => onOpenMenu(date)} />
        </Column>
      </Row>
      {overbooked.length > 0 && (
        <AppText variant="caption" color="danger" style={styles.overbooked}>
          {t('planning.overbooked', {
            names: joinDetails(
              ...overbooked.map(
                employee =>
                  `${getFirstName(employee.employeeName)} (${formatEmployeeOccupancy(employee)})`,
              ),
            ),
          })}
        </AppText>
      )}
    </Column>
  );
}

export const DayHeading = memo(DayHeadingView);

export function DayMenuButton({ date, onPress }: { date: IsoDate; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon="dots-vertical"
      label={t('planning.day.menu', { date: formatDayHeading(date) })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, marginRight: 'auto' },
  // The bar takes only the width that the texts leave.
  bar: { flex: 1, maxWidth: sizes.touchTarget },
  menu: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  overbooked: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
