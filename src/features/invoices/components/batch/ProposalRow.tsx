import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceProposal } from '../../../../services/api';
import { ChoiceRow, Icon, ListItem } from '../../../../shared/components';
import { describeReason } from '../../../../shared/forms';
import { joinDetails } from '../../../../shared/utils/text';
import { colors } from '../../../../theme';
import { describeVatTerms, formatMonth } from '../../invoiceText';
import { SelectableAmount } from '../SelectionHeading';

interface Props {
  proposal: InvoiceProposal;
  showsMonth: boolean;
  isSelected: boolean;
  onToggle(): void;
}

export function ProposalRow({ proposal, showsMonth, isSelected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (proposal.blockingFields.length > 0) {
    return (
      <ListItem
        leading={<Icon name="alert-circle-outline" color={colors.danger} />}
        title={proposal.relationName}
        subtitle={describeReason(proposal.blockingFields[0].reason)}
        onPress={() => navigation.navigate('InvoiceBuilder', { relationId: proposal.relationId })}
      />
    );
  }
  return (
    <ChoiceRow
      role="checkbox"
      label={proposal.relationName}
      hint={joinDetails(
        proposal.customerName,
        showsMonth && formatMonth(proposal.firstDate),
        t('invoices.visits', { count: proposal.assignmentIds.length }),
        describeVatTerms(proposal),
        proposal.requiresEInvoice && 'Peppol',
        !proposal.hasEmail && t('invoices.batch.byPost'),
      )}
      isChecked={isSelected}
      trailing={<SelectableAmount cents={proposal.totalCents} isSelected={isSelected} />}
      onPress={onToggle}
    />
  );
}
