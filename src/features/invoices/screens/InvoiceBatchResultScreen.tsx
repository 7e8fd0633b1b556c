import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api, useGetInvoiceBatchQuery } from '../../../services/api';
import {
  Button,
  CardSlice,
  FormFooter,
  QueryList,
  Screen,
  ScreenHeader,
  SendButton,
  Skeleton,
} from '../../../shared/components';
import { useFileExport } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { BatchItemRow } from '../components/batch/BatchItemRow';
import { BatchProgress, countItems } from '../components/batch/BatchProgress';

const RUNNING_POLL_INTERVAL_MS = 700;
/** Deliveries can still fail after the last invoice is issued. */
const FINISHED_POLL_INTERVAL_MS = 10_000;

export function InvoiceBatchResultScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceBatchResult'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { batchId } = route.params;
  const { currentData: batch } = api.endpoints.getInvoiceBatch.useQueryState({ batchId });
  const isFinished = batch !== undefined && countItems(batch, 'pending') === 0;
  const pollingInterval = isFinished ? FINISHED_POLL_INTERVAL_MS : RUNNING_POLL_INTERVAL_MS;
  const query = useGetInvoiceBatchQuery(
    { batchId },
    {
      // Polling a failed first load would keep replacing its error and the retry button.
      pollingInterval: batch ? pollingInterval : 0,
      skipPollingIfUnfocused: true,
    },
  );
  const { exportFile, isExporting } = useFileExport();
  const items = batch?.items ?? [];
  const printableCount = countItems(batch, 'printable');
  const canPrint = isFinished && printableCount > 0;

  useEffect(() => {
    if (isFinished) {
      dispatch(api.util.invalidateTags(['invoices', 'assignments', 'relations', 'company']));
    }
  }, [dispatch, isFinished]);

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('invoices.batch.title')} />
      <QueryList
        query={query}
        data={items}
        keyExtractor={item => item.id}
        header={batch && <BatchProgress batch={batch} />}
        emptyState={<Skeleton />}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            <BatchItemRow item={item} />
          </CardSlice>
        )}
      />
      <FormFooter>
        <Button
          variant={isFinished && !canPrint ? 'primary' : 'secondary'}
          label={t(isFinished ? 'invoices.done' : 'common.close')}
          onPress={navigation.goBack}
          stretch={!canPrint}
        />
        {canPrint && (
          <SendButton
            icon="printer-outline"
            label={t('invoices.batch.print', { count: printableCount })}
            isLoading={isExporting}
            onPress={() =>
              exportFile({
                path: `/invoice-batches/${batchId}/pdf`,
                fileName: `${t('invoices.title')}.pdf`,
              })
            }
            stretch
          />
        )}
      </FormFooter>
    </Screen>
  );
}
