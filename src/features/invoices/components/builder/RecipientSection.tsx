import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery } from '../../../../services/api';
import { ActionRow, ChoiceRow, TitledSection } from '../../../../shared/components';
import { joinDetails } from '../../../../shared/utils/text';
import { RelationPickerSheet } from '../../../relations';
import type { InvoiceBuilder } from '../../hooks/useInvoiceBuilder';

/** Offers the paying client, the relation, the work's only customer, and any other relation. */
export function RecipientSection({ builder }: { builder: InvoiceBuilder }): ReactElement {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const { relation, recipientId, selectedWork } = builder;
  const customerIds = [...new Set(selectedWork.map(work => work.relationId))];
  const candidateIds = new Set([
    relation.parentClientId ?? relation.id,
    relation.id,
    ...(customerIds.length === 1 ? customerIds : []),
    recipientId,
  ]);

  function chooseRecipient(relationId: string): void {
    builder.updateChoices({ recipientId: relationId });
    setIsSearching(false);
  }

  return (
    <>
      <TitledSection icon="account-outline" title={t('invoices.builder.recipient')}>
        {[...candidateIds].map(id => (
          <RecipientRow
            key={id}
            relationId={id}
            isChecked={id === recipientId}
            onPress={() => chooseRecipient(id)}
          />
        ))}
        <ActionRow
          icon="magnify"
          label={t('invoices.builder.otherRecipient')}
          onPress={() => setIsSearching(true)}
        />
      </TitledSection>
      {isSearching && (
        <RelationPickerSheet
          title={t('invoices.builder.recipient')}
          onSelect={({ id }) => chooseRecipient(id)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

interface RecipientRowProps {
  relationId: string;
  isChecked: boolean;
  onPress(): void;
}

function RecipientRow({ relationId, isChecked, onPress }: RecipientRowProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: relation } = useGetRelationQuery({ relationId });
  return (
    <ChoiceRow
      role="radio"
      label={relation?.name ?? t('common.loading')}
      hint={
        relation &&
        joinDetails(
          t(`invoices.builder.kinds.${relation.kind}`),
          relation.email ?? t('invoices.noEmailAddress'),
        )
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
