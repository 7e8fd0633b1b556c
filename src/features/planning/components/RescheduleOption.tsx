import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewRescheduleQuery, type RescheduleInput } from '../../../services/api';
import { ChoiceRow } from '../../../shared/components';
import { formatDate } from '../../../shared/utils/dates';
import { capitalizeText, joinDetails } from '../../../shared/utils/text';
import { formatOccupancy } from '../occupancy';
import { getWeekNumber } from '../period';
import { OccupancyBar } from './OccupancyBar';

interface Props {
  input: RescheduleInput;
  isChecked: boolean;
  onPress(): void;
}

/** A target of a reschedule, with the occupancy before and after it. */
export function RescheduleOption({ input, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { currentData: preview, error } = usePreviewRescheduleQuery({ rescheduleInput: input });
  const after = preview && { ...preview, plannedMinutes: preview.plannedMinutesAfter };

  function describeTarget(): string {
    if (!input.date) {
      return t('planning.move.sameDates');
    }
    return input.spread
      ? t('planning.move.spread', { week: getWeekNumber(input.date) })
      : capitalizeText(formatDate(input.date, 'weekdayDayMonth'));
  }

  function describeOutcome(): string | undefined {
    if (!after) {
      return error ? undefined : t('planning.move.calculating');
    }
    const before = { ...after, plannedMinutes: after.plannedMinutesBefore };
    const occupancyChange =
      after.capacityMinutes === 0
        ? capitalizeText(formatOccupancy(after))
        : t('planning.move.occupancyChange', {
            before: formatOccupancy(before),
            after: formatOccupancy(after),
          });
    const unplacedCount = after.unplacedRelationNames.length;
    return joinDetails(
      after.movedCount > 0 && occupancyChange,
      unplacedCount > 0 && t('planning.move.unplacedCount', { count: unplacedCount }),
    );
  }

  return (
    <ChoiceRow
      {...row}
      role="radio"
      label={describeTarget()}
      hint={describeOutcome()}
      trailing={<OccupancyBar workload={after} isInline />}
    />
  );
}
