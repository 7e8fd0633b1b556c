import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManualLineInput } from '../../../../services/api';
import { Button, ListItem, TitledSection } from '../../../../shared/components';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { formatQuantity } from '../../invoiceText';
import { ManualLineSheet } from './ManualLineSheet';

interface Props {
  lines: ManualLineInput[];
  onChange(lines: ManualLineInput[]): void;
}

export function ManualLines({ lines, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  // lines.length is the index of a new line.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceLine(index: number, ...replacement: ManualLineInput[]): void {
    onChange([...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      {lines.length > 0 && (
        <TitledSection icon="pencil-outline" title={t('invoices.manual.section')}>
          {lines.map((line, index) => (
            <ListItem
              key={index}
              title={line.description}
              subtitle={joinDetails(
                `${formatQuantity(line.qty)} × ${formatCents(line.unitCents)}`,
                t(
                  line.priceIncludesVat
                    ? 'invoices.manual.includingRate'
                    : 'invoices.manual.excludingRate',
                  { rate: line.vatRate },
                ),
              )}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </TitledSection>
      )}
      <Button
        variant="dashed"
        icon="plus"
        label={t('invoices.manual.add')}
        onPress={() => setEditedIndex(lines.length)}
      />
      {editedIndex !== null && (
        <ManualLineSheet
          line={lines[editedIndex]}
          onSave={line => replaceLine(editedIndex, line)}
          onRemove={() => replaceLine(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
