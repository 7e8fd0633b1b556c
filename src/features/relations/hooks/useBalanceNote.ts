import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationSummaryQuery } from '../../../services/api';
import { sumItems } from '../../../shared/utils/collections';
import { formatCents } from '../../../shared/utils/money';
import { useUnpaidInvoicesQuery } from './useUnpaidInvoicesQuery';

/** Names the two parts of a relation's balance when it nets credit against unpaid invoices. */
export function useBalanceNote(relationId: string): string | undefined {
  const { t } = useTranslation();
  const summaryQuery = useGetRelationSummaryQuery({ relationId });
  const unpaidQuery = useUnpaidInvoicesQuery(relationId);
  const [note, setNote] = useState<string>();

  function buildNote(): string | undefined {
    const summary = summaryQuery.currentData;
    const unpaid = unpaidQuery.currentData;
    if (!summary || !unpaid || unpaid.nextCursor !== null) {
      return undefined;
    }
    const unpaidCents = sumItems(unpaid.items, invoice => invoice.outstandingCents);
    const creditCents = unpaidCents - summary.outstandingCents;
    return unpaidCents > 0 && creditCents > 0
      ? t('relations.balanceNote', {
          unpaid: formatCents(unpaidCents),
          credit: formatCents(creditCents),
        })
      : undefined;
  }

  // The credit is the difference of two responses, so the note changes only when both are current.
  const isCurrent = [summaryQuery, unpaidQuery].every(query => !query.isFetching && !query.error);
  const latestNote = isCurrent ? buildNote() : note;
  if (latestNote !== note) {
    setNote(latestNote);
  }
  return latestNote;
}
