import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useListAssignmentsQuery,
  useUpdateSeriesMutation,
  type Series,
} from '../../../../services/api';
import { IconButton, useSnackbar } from '../../../../shared/components';
import { FormScreen, useApiForm } from '../../../../shared/forms';
import { buildSeriesValues, seriesSchema } from '../../formSchemas';
import { useRefreshedValues } from '../../hooks/useRefreshedValues';
import { useRulePreview } from '../../hooks/useRulePreview';
import { DeleteSeriesSheet } from './DeleteSeriesSheet';
import { FixedWorkSection } from './FixedWorkSection';
import { WhenSection } from './WhenSection';
import { WhoSection } from './WhoSection';

interface Props {
  series: Series;
  /** Runs after a save or a deletion. Its identity must be stable. */
  onDone(): void;
}

export function SeriesForm({ series, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [updateSeries] = useUpdateSeriesMutation();
  const [deletion, setDeletion] = useState<'confirming' | 'deleted' | null>(null);
  const storedValues = buildSeriesValues(series);
  const form = useApiForm({
    schema: seriesSchema,
    defaultValues: storedValues,
    save: values =>
      updateSeries({
        seriesId: series.id,
        seriesPatch: { ...values, expectedUpdatedAt: series.updatedAt },
      }).unwrap(),
    onSaved({ retainedCount }) {
      showSnackbar({
        text: retainedCount
          ? t('assignments.seriesSavedRetained', { count: retainedCount })
          : t('assignments.seriesSaved'),
      });
      onDone();
    },
  });
  useRefreshedValues(form.reset, storedValues, series.updatedAt);
  const preview = useRulePreview(form.watch(), series.id);
  const firstDate = preview.result?.dates[0];
  const { currentData: firstDateWork } = useListAssignmentsQuery(
    firstDate ? { from: firstDate, to: firstDate } : skipToken,
  );
  const replacedWork = firstDateWork?.items.find(({ seriesId }) => seriesId === series.id);

  // An effect, so that the leave guard is off before the screen closes.
  const isDeleted = deletion === 'deleted';
  useEffect(() => {
    if (isDeleted) {
      onDone();
    }
  }, [isDeleted, onDone]);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('assignments.editSeries')}
        submitLabel={t('assignments.saveSeries')}
        form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleted }}
        headerActions={
          <IconButton
            icon="trash-can-outline"
            label={t('assignments.deleteSeries')}
            onPress={() => setDeletion('confirming')}
          />
        }
      >
        <FixedWorkSection relationId={series.relationId} objectId={series.objectId} />
        <WhenSection preview={preview} mustRepeat={series.recurrence !== 'none'} />
        <WhoSection date={firstDate} replacedWork={replacedWork} />
        {deletion === 'confirming' && (
          <DeleteSeriesSheet
            series={series}
            onDeleted={() => setDeletion('deleted')}
            onClose={() => setDeletion(null)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
