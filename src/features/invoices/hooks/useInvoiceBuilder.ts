import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ComponentProps } from 'react';
import {
  toApiFailure,
  useListUninvoicedWorkQuery,
  usePreviewInvoiceQuery,
  type ApiFailure,
  type InvoiceInput,
  type InvoiceTotals,
  type ManualLineInput,
  type Relation,
  type UninvoicedWork,
  type VatMode,
} from '../../../services/api';
import { QueryList } from '../../../shared/components';
import { getPeriodRange, type DateRange } from '../../../shared/utils/dates';

/** The period of the work on an invoice. */
export type WorkPeriod = DateRange | 'all';

export interface BuilderChoices {
  period?: WorkPeriod;
  excludedIds: string[];
  manualLines: ManualLineInput[];
  recipientId?: string;
  /** Unset while the invoice follows the VAT mode of its orders. */
  vatTerms?: { mode: VatMode; percentText: string };
  reference: string;
}

export interface InvoiceBuilder {
  relation: Relation;
  choices: BuilderChoices;
  updateChoices(changes: Partial<BuilderChoices>): void;
  workQuery: ComponentProps<typeof QueryList>['query'];
  allWork: UninvoicedWork[];
  period: WorkPeriod;
  periodWork: UninvoicedWork[];
  selectedWork: UninvoicedWork[];
  recipientId: string;
  /** Undefined while nothing is selected. */
  input: InvoiceInput | undefined;
  /** The previous totals stay while new ones load. */
  totals: InvoiceTotals | undefined;
  totalsFailure: ApiFailure | undefined;
  isCalculating: boolean;
  reloadTotals(): void;
}

function getDefaultPeriod(work: UninvoicedWork[]): WorkPeriod {
  const oldestDate = work.map(({ date }) => date).sort()[0];
  return oldestDate ? getPeriodRange(oldestDate, 'month') : 'all';
}

/** Holds the choices of the builder's steps and asks the server for their totals, unless isPaused. */
export function useInvoiceBuilder(relation: Relation, isPaused: boolean): InvoiceBuilder {
  const [choices, setChoices] = useState<BuilderChoices>({
    excludedIds: [],
    manualLines: [],
    reference: '',
  });
  const workQuery = useListUninvoicedWorkQuery({ relationId: relation.id });
  const allWork = workQuery.currentData?.items ?? [];
  const period = choices.period ?? getDefaultPeriod(allWork);
  const periodWork = allWork.filter(
    ({ date }) => period === 'all' || (period.from <= date && date <= period.to),
  );
  const excludedIds = new Set(choices.excludedIds);
  const selectedWork = periodWork.filter(work => !excludedIds.has(work.assignmentId));
  const recipientId = choices.recipientId ?? relation.parentClientId ?? relation.id;
  const { manualLines, vatTerms } = choices;

  const input: InvoiceInput | undefined =
    selectedWork.length + manualLines.length > 0
      ? {
          relationId: recipientId,
          assignmentIds: selectedWork.map(work => work.assignmentId),
          manualLines,
          vatMode: vatTerms?.mode,
          gAccountPercent:
            vatTerms?.percentText && vatTerms.mode !== 'normal'
              ? Number(vatTerms.percentText)
              : undefined,
        }
      : undefined;
  const totalsQuery = usePreviewInvoiceQuery(
    input && !isPaused ? { invoiceInput: input } : skipToken,
  );
  const totalsFailure = input && totalsQuery.isError ? toApiFailure(totalsQuery.error) : undefined;

  return {
    relation,
    choices,
    updateChoices: changes => setChoices(current => ({ ...current, ...changes })),
    workQuery,
    allWork,
    period,
    periodWork,
    selectedWork,
    recipientId,
    input,
    totals: input && !totalsFailure ? totalsQuery.data : undefined,
    totalsFailure,
    isCalculating: workQuery.isFetching || totalsQuery.isFetching,
    reloadTotals: totalsQuery.refetch,
  };
}

export function hasTypedInput({ manualLines, reference }: BuilderChoices): boolean {
  return manualLines.length > 0 || reference !== '';
}
