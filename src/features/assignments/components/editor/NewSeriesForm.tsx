import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateSeriesMutation } from '../../../../services/api';
import { useProfile } from '../../../../services/session';
import { useSnackbar } from '../../../../shared/components';
import { FormScreen, useApiForm } from '../../../../shared/forms';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { getToday } from '../../../../shared/utils/dates';
import { buildWeeklyRuleValues, newSeriesSchema } from '../../formSchemas';
import { useRulePreview } from '../../hooks/useRulePreview';
import { WhenSection } from './WhenSection';
import { WhoSection } from './WhoSection';
import { WorkSection } from './WorkSection';

const DEFAULT_MINUTES = '30';

export function NewSeriesForm({
  route: { params },
  navigation,
}: ScreenProps<'AssignmentEditor'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createSeries] = useCreateSeriesMutation();
  const form = useApiForm({
    schema: newSeriesSchema,
    defaultValues: {
      ...buildWeeklyRuleValues(params.date ?? getToday()),
      objectId: params.objectId ?? '',
      orderIds: [],
      employeeId: useProfile()?.id,
      minutes: DEFAULT_MINUTES,
      note: '',
    },
    save: seriesInput => createSeries({ seriesInput }).unwrap(),
    onSaved({ nextDate, startDate }) {
      showSnackbar({ text: t('assignments.created') });
      navigation.popTo('AdminHome', {
        screen: 'Planning',
        params: { date: nextDate ?? startDate },
      });
    },
  });
  const preview = useRulePreview(form.watch());
  const dates = preview.result?.dates ?? [];
  const today = getToday();

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('assignments.new')}
        submitLabel={
          dates.length ? t('assignments.save', { count: dates.length }) : t('common.save')
        }
        form={form}
      >
        <WorkSection initialRelationId={params.relationId} />
        <WhenSection preview={preview} />
        <WhoSection date={dates.find(date => date >= today)} />
      </FormScreen>
    </FormProvider>
  );
}
