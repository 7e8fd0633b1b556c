import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useLayoutEffect, useState } from 'react';
import type { AdminTabParamList } from '../../../shared/navigation/routes';
import type { IsoDate } from '../../../shared/utils/dates';

export type PlanningScreenProps = BottomTabScreenProps<AdminTabParamList, 'Planning'>;

const PARAM_DELAY_MS = 300;

/**
 * The date is a route param, so that other screens and the address bar can open the planning at a
 * date. Setting a param renders every navigator, so a selected date shows first and is stored later.
 */
export function useSelectedDate({
  route,
  navigation,
}: PlanningScreenProps): [IsoDate | undefined, (date: IsoDate) => void] {
  const [pendingDate, setPendingDate] = useState<IsoDate>();

  // New params end the pending state, whether the timer below or a navigation set them.
  useLayoutEffect(() => setPendingDate(undefined), [route.params]);

  useEffect(() => {
    if (!pendingDate) {
      return;
    }
    const timer = setTimeout(() => navigation.setParams({ date: pendingDate }), PARAM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, pendingDate]);

  return [pendingDate ?? route.params?.date, setPendingDate];
}
