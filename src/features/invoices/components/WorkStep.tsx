import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateInvoiceMutation,
  useListUninvoicedWorkQuery,
  usePreviewInvoiceQuery,
} from '../../../services/api';
import {
  AppText,
  Button,
  ChoiceRow,
  FormFooter,
  ListHeading,
  QueryView,
  ScrollContent,
  SendButton,
  TitledSection,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { groupItems, toggleValue } from '../../../shared/utils/collections';
import { formatDate } from '../../../shared/utils/dates';
import { formatCents } from '../../../shared/utils/money';
import { capitalizeText, getFirstName, joinDetails } from '../../../shared/utils/text';
import { TotalBar } from './TotalBar';

interface Props {
  relationId: string;
  onBack(): void;
  onCreated(invoiceId: string): void;
}

export function WorkStep({ relationId, onBack, onCreated }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const query = useListUninvoicedWorkQuery({ relationId });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const assignmentIds = (query.currentData?.items ?? [])
    .map(work => work.assignmentId)
    .filter(id => !excludedIds.includes(id));
  const hasSelection = assignmentIds.length > 0;
  const { data: totals } = usePreviewInvoiceQuery(
    hasSelection ? { invoiceInput: { assignmentIds } } : skipToken,
  );
  const [createInvoice, { isLoading }] = useCreateInvoiceMutation();

  async function createDraft(): Promise<void> {
    onCreated((await createInvoice({ invoiceInput: { assignmentIds } }).unwrap()).id);
  }

  return (
    <>
      <ScrollContent>
        <QueryView query={query}>
          {({ items }) => (
            <>
              <ListHeading
                title={t('invoices.selected', {
                  selected: assignmentIds.length,
                  total: items.length,
                })}
              />
              {[...groupItems(items, work => work.objectId)].map(([objectId, objectWork]) => (
                <TitledSection
                  key={objectId}
                  icon="map-marker-outline"
                  title={joinDetails(objectWork[0].relationName, objectWork[0].objectLabel)}
                >
                  {objectWork.map(work => (
                    <ChoiceRow
                      key={work.assignmentId}
                      role="checkbox"
                      label={work.description}
                      hint={joinDetails(
                        capitalizeText(formatDate(work.date, 'weekdayDayMonthShort')),
                        getFirstName(work.employeeName),
                      )}
                      isChecked={!excludedIds.includes(work.assignmentId)}
                      trailing={<AppText variant="strong">{formatCents(work.netCents)}</AppText>}
                      onPress={() => setExcludedIds(toggleValue(excludedIds, work.assignmentId))}
                    />
                  ))}
                </TitledSection>
              ))}
            </>
          )}
        </QueryView>
      </ScrollContent>
      <FormFooter summary={hasSelection && totals && <TotalBar totals={totals} />}>
        <Button variant="secondary" label={t('common.back')} onPress={onBack} />
        <SendButton
          label={t('invoices.preview')}
          disabled={!hasSelection}
          isLoading={isLoading}
          onPress={() => runAction(createDraft)}
          stretch
        />
      </FormFooter>
    </>
  );
}
