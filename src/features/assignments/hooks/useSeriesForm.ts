import { z } from 'zod';
import { useCreateSeriesMutation, type Series } from '../../../services/api';
import { useProfile } from '../../../services/session';
import {
  optionalText,
  requiredInteger,
  requiredText,
  useApiForm,
  type ApiForm,
} from '../../../shared/forms';
import { parseDate, type IsoDate } from '../../../shared/utils/dates';

export const ruleSchema = z.object({
  recurrence: z.enum(['none', 'week']),
  startDate: requiredText,
  weekday: z.number(),
  interval: requiredInteger,
});

const schema = ruleSchema.extend({
  objectId: requiredText,
  orderIds: z.array(z.string()).min(1, 'order_required'),
  employeeId: requiredText,
  minutes: requiredInteger,
  note: optionalText,
});

export type SeriesForm = ApiForm<z.input<typeof schema>, z.output<typeof schema>>;

export function useSeriesForm(startDate: IsoDate, onSaved: (series: Series) => void): SeriesForm {
  const [createSeries] = useCreateSeriesMutation();
  return useApiForm({
    schema,
    defaultValues: {
      objectId: '',
      orderIds: [],
      recurrence: 'week',
      startDate,
      weekday: parseDate(startDate).isoWeekday(),
      interval: '1',
      employeeId: useProfile()?.id,
      minutes: '30',
      note: '',
    },
    save: seriesInput => createSeries({ seriesInput }).unwrap(),
    onSaved,
  });
}
