import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import { ActionSheet } from '../../../shared/components';
import { formatDate, type IsoDate } from '../../../shared/utils/dates';
import { capitalizeText } from '../../../shared/utils/text';
import { isFinished, isUnfinished } from '../../assignments';

interface Props {
  isVisible: boolean;
  date: IsoDate;
  employeeId: string | undefined;
  /** The day's assignments that pass the employee filter. */
  assignments: Assignment[];
  onMove(assignments: Assignment[]): void;
  onStartSelection(): void;
  onClose(): void;
}

export function DayMenu({
  date,
  employeeId,
  assignments,
  onMove,
  onStartSelection,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unfinished = assignments.filter(isUnfinished);
  return (
    <ActionSheet
      {...sheet}
      title={capitalizeText(formatDate(date, 'weekdayDayMonth'))}
      actions={[
        unfinished.length > 0 && {
          icon: 'calendar-arrow-right',
          label: t('planning.day.move', { count: unfinished.length }),
          onPress: () => onMove(unfinished),
        },
        !assignments.every(isFinished) && {
          icon: 'checkbox-multiple-marked-outline',
          label: t('planning.selection.start'),
          onPress: onStartSelection,
        },
        assignments.length > 1 && {
          icon: 'map-marker-path',
          label: t('planning.route.open'),
          onPress: () => navigation.navigate('RouteOrder', { date, employeeId }),
        },
        {
          icon: 'calendar-plus',
          label: t('planning.day.plan'),
          onPress: () => navigation.navigate('AssignmentEditor', { date }),
        },
        {
          icon: 'beach',
          label: t('planning.absence.add'),
          onPress: () => navigation.navigate('AbsenceEditor', { date, employeeId }),
        },
      ]}
    />
  );
}
