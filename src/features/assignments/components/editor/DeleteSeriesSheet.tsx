import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDeleteSeriesMutation, type Series } from '../../../../services/api';
import { AppText, useSnackbar } from '../../../../shared/components';
import { FormSheet, useApiForm } from '../../../../shared/forms';
import { describeRecurrence } from '../../../../shared/utils/recurrence';
import { NotifyCustomerSwitch } from '../NotifyCustomerSwitch';

interface Props {
  series: Series;
  onDeleted(): void;
  onClose(): void;
}

const schema = z.object({ notifyCustomer: z.boolean() });

export function DeleteSeriesSheet({ series, onDeleted, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [deleteSeries] = useDeleteSeriesMutation();
  const form = useApiForm({
    schema,
    defaultValues: { notifyCustomer: true },
    save: values => deleteSeries({ seriesId: series.id, ...values }).unwrap(),
    onSaved() {
      showSnackbar({ text: t('assignments.seriesDeleted') });
      onDeleted();
    },
  });
  return (
    <FormSheet
      title={t('assignments.deleteSeries')}
      subtitle={describeRecurrence(series)}
      submitLabel={t('common.delete')}
      submitVariant="danger"
      form={form}
      confirmsDiscard={false}
      onClose={onClose}
    >
      <AppText color="textOnTrack">{t('assignments.deleteSeriesMessage')}</AppText>
      <NotifyCustomerSwitch control={form.control} name="notifyCustomer" change="cancelled" />
    </FormSheet>
  );
}
