import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetOccupancyQuery } from '../../../services/api';
import { formatDate, type IsoDate } from '../../../shared/utils/dates';
import { calculateOccupancyPercent } from '../../../shared/utils/occupancy';

interface OccupancyText {
  text: string;
  isOverCapacity: boolean;
}

/** Returns a function that describes an employee's occupancy on date with addedMinutes more work. */
export function useOccupancyText(
  date: IsoDate | undefined,
): (employeeId: string, addedMinutes: number) => OccupancyText | undefined {
  const { t } = useTranslation();
  const { currentData } = useGetOccupancyQuery(
    date ? { from: date, to: date, perEmployee: true } : skipToken,
  );

  return (employeeId, addedMinutes) => {
    const occupancy = currentData?.days[0]?.employees.find(item => item.employeeId === employeeId);
    if (!date || !occupancy) {
      return undefined;
    }
    const { capacityMinutes, absent } = occupancy;
    const plannedMinutes = occupancy.plannedMinutes + addedMinutes;
    const dateText = formatDate(date, 'dayMonth');
    const text =
      capacityMinutes === 0
        ? t(absent ? 'assignments.absent' : 'assignments.noCapacity', { date: dateText })
        : t('assignments.occupied', {
            percent: calculateOccupancyPercent(plannedMinutes, capacityMinutes),
            date: dateText,
          });
    return { text, isOverCapacity: plannedMinutes > capacityMinutes };
  };
}
