import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Row } from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';

interface Props {
  selectedCount: number;
  totalCount: number;
  onSelectAll(): void;
  onSelectNone(): void;
}

export function SelectionHeading({
  selectedCount,
  totalCount,
  onSelectAll,
  onSelectNone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isComplete = selectedCount === totalCount;
  return (
    <Row gap="sm">
      <AppText role="heading" variant="strong" stretch>
        {t('invoices.selectedOf', { selected: selectedCount, total: totalCount })}
      </AppText>
      <Button
        variant="link"
        label={t(isComplete ? 'invoices.selectNone' : 'invoices.selectAll')}
        onPress={isComplete ? onSelectNone : onSelectAll}
      />
    </Row>
  );
}

/** The amount at the end of a row that can be deselected. */
export function SelectableAmount({
  cents,
  isSelected,
}: {
  cents: number;
  isSelected: boolean;
}): ReactElement {
  return (
    <AppText
      variant={isSelected ? 'strong' : 'body'}
      color={isSelected ? 'text' : 'textSecondary'}
      tabular
    >
      {formatCents(cents)}
    </AppText>
  );
}
