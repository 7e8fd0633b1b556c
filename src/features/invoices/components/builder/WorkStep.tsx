import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UninvoicedWork } from '../../../../services/api';
import {
  Banner,
  Button,
  CardSlice,
  Column,
  FormFooter,
  QueryList,
  SectionTitle,
  Skeleton,
} from '../../../../shared/components';
import { DiscardDialog } from '../../../../shared/forms';
import { useIsCompactLayout } from '../../../../shared/hooks';
import { toggleValue } from '../../../../shared/utils/collections';
import { joinDetails } from '../../../../shared/utils/text';
import { spacing } from '../../../../theme';
import { hasTypedInput, type InvoiceBuilder } from '../../hooks/useInvoiceBuilder';
import { SelectionHeading } from '../SelectionHeading';
import { TotalBar, TotalRow } from '../TotalBar';
import { ManualLines } from './ManualLines';
import { PeriodCard } from './PeriodCard';
import { TotalsFailure } from './TotalsFailure';
import { WorkRow } from './WorkRow';

interface Props {
  builder: InvoiceBuilder;
  onBack(): void;
  onNext(): void;
}

const MANUAL_LINES_ROW = 'manualLines';

export function WorkStep({ builder, onBack, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const { relation, choices, updateChoices, workQuery, periodWork, selectedWork } = builder;
  const otherWorkCount = builder.allWork.length - periodWork.length;
  const rows: (UninvoicedWork | typeof MANUAL_LINES_ROW)[] = workQuery.currentData
    ? [...periodWork, MANUAL_LINES_ROW]
    : [];

  function renderWork(work: UninvoicedWork, index: number): ReactElement {
    const isLast = periodWork[index + 1]?.objectId !== work.objectId;
    return (
      <View style={isLast && styles.sectionEnd}>
        {periodWork[index - 1]?.objectId !== work.objectId && (
          <CardSlice isFirst isLast={false}>
            <SectionTitle
              icon="map-marker-outline"
              title={joinDetails(
                work.relationId !== relation.id && work.relationName,
                work.objectLabel,
              )}
            />
          </CardSlice>
        )}
        <CardSlice isFirst={false} isLast={isLast}>
          <WorkRow
            work={work}
            isSelected={!choices.excludedIds.includes(work.assignmentId)}
            onToggle={() =>
              updateChoices({ excludedIds: toggleValue(choices.excludedIds, work.assignmentId) })
            }
          />
        </CardSlice>
      </View>
    );
  }

  function renderManualLines(): ReactElement {
    return (
      <Column gap="md">
        {periodWork.length === 0 && (
          <Banner tone="neutral" icon="information-outline" text={t('invoices.builder.noWork')} />
        )}
        {otherWorkCount > 0 && (
          <Banner
            tone="info"
            icon="calendar-outline"
            text={t('invoices.builder.otherWork', { count: otherWorkCount })}
            actionLabel={t('invoices.builder.includeAll')}
            onPress={() => updateChoices({ period: 'all' })}
          />
        )}
        <ManualLines
          lines={choices.manualLines}
          onChange={manualLines => updateChoices({ manualLines })}
        />
      </Column>
    );
  }

  function renderTotals(): ReactNode {
    if (!builder.totals) {
      return builder.totalsFailure && <TotalsFailure builder={builder} />;
    }
    return isCompact ? (
      <TotalRow label={t('invoices.batch.total')} cents={builder.totals.totalCents} />
    ) : (
      <TotalBar totals={builder.totals} />
    );
  }

  return (
    <>
      <QueryList
        query={workQuery}
        data={rows}
        keyExtractor={row => (row === MANUAL_LINES_ROW ? row : row.assignmentId)}
        getItemType={row => (row === MANUAL_LINES_ROW ? row : 'work')}
        header={
          <Column gap="sm">
            <PeriodCard builder={builder} />
            {builder.totals?.spansMultipleMonths && (
              <Banner
                tone="warning"
                icon="calendar-alert"
                text={t('invoices.builder.spansMonths')}
              />
            )}
            {periodWork.length > 0 && (
              <SelectionHeading
                selectedCount={selectedWork.length}
                totalCount={periodWork.length}
                onSelectAll={() => updateChoices({ excludedIds: [] })}
                onSelectNone={() =>
                  updateChoices({ excludedIds: periodWork.map(work => work.assignmentId) })
                }
              />
            )}
          </Column>
        }
        emptyState={<Skeleton />}
        renderItem={({ item, index }) =>
          item === MANUAL_LINES_ROW ? renderManualLines() : renderWork(item, index)
        }
      />
      <FormFooter summary={renderTotals()}>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => (hasTypedInput(choices) ? setIsConfirmingBack(true) : onBack())}
        />
        <Button label={t('common.next')} disabled={!builder.input} onPress={onNext} stretch />
      </FormFooter>
      <DiscardDialog
        isVisible={isConfirmingBack}
        onDiscard={onBack}
        onClose={() => setIsConfirmingBack(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: spacing.md },
});
