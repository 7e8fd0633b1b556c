import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../../shared/components';
import { sumItems } from '../../../shared/utils/collections';
import { formatCents } from '../../../shared/utils/money';
import { useUnpaidInvoicesQuery } from './useUnpaidInvoicesQuery';

interface Options {
  relationId: string;
  balanceQuery: QueryResult<{ outstandingCents: number }>;
  /** Whether the balance also covers invoices that bill this relation's work to another. */
  includesOtherRecipients: boolean;
}

/** Names the two parts of a relation's balance when it nets credit against unpaid invoices. */
export function useBalanceNote({
  relationId,
  balanceQuery,
  includesOtherRecipients,
}: Options): string | undefined {
  const { t } = useTranslation();
  const unpaidQuery = useUnpaidInvoicesQuery(relationId);
  const [note, setNote] = useState<string>();

  function buildNote(): string | undefined {
    const balance = balanceQuery.currentData;
    const unpaid = unpaidQuery.currentData;
    if (!balance || !unpaid || unpaid.nextCursor !== null) {
      return undefined;
    }
    const invoices = unpaid.items.filter(
      invoice => includesOtherRecipients || invoice.relationId === relationId,
    );
    const unpaidCents = sumItems(invoices, invoice => invoice.outstandingCents);
    const creditCents = unpaidCents - balance.outstandingCents;
    return unpaidCents > 0 && creditCents > 0
      ? t('relations.balanceNote', {
          unpaid: formatCents(unpaidCents),
          credit: formatCents(creditCents),
        })
      : undefined;
  }

  // The credit is the difference of two responses, so the note changes only when both are current.
  const isCurrent = [balanceQuery, unpaidQuery].every(query => !query.isFetching && !query.error);
  const latestNote = isCurrent ? buildNote() : note;
  if (latestNote !== note) {
    setNote(latestNote);
  }
  return latestNote;
}
