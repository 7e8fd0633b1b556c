import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assignment, OnSitePaymentMethod } from '../../../services/api';
import { Banner, Button, Card, Column, Row } from '../../../shared/components';
import { toggleValue } from '../../../shared/utils/collections';
import { colors } from '../../../theme';
import { useReportProgress } from '../hooks/useReportProgress';
import { OnSitePayment } from './OnSitePayment';
import { VisitHeader } from './VisitHeader';
import { VisitLines } from './VisitLines';
import type { VisitSheet } from './VisitSheets';

interface Props {
  visit: Assignment;
  routeNumber: number;
  isOverdue: boolean;
  onOpenSheet(sheet: VisitSheet): void;
}

export function ExpandedVisit({ visit, routeNumber, isOverdue, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const reportProgress = useReportProgress(visit);
  const unperformedOrderIds = visit.lines.filter(line => !line.performed).map(line => line.orderId);
  const openNote = () => onOpenSheet({ kind: 'note', visit });
  const askWhyNotPossible = () => onOpenSheet({ kind: 'notPossible', visit });

  function toggleLine(orderId: string): void {
    const orderIds = toggleValue(unperformedOrderIds, orderId);
    // A visit where nothing was done is not finished; it has to be planned again.
    if (orderIds.length === visit.lines.length) {
      askWhyNotPossible();
    } else {
      reportProgress({ unperformedOrderIds: orderIds });
    }
  }

  function markDone(onSitePaymentMethod?: OnSitePaymentMethod, onSitePaymentCents?: number): void {
    reportProgress({
      status: 'done',
      onSitePaymentMethod,
      onSitePaymentCents,
      // Repeated here, so that a refused Done tells the admin what was left out.
      unperformedOrderIds: unperformedOrderIds.length > 0 ? unperformedOrderIds : undefined,
    });
  }

  return (
    <Card style={styles.card}>
      <Column gap="sm" padding="md">
        <VisitHeader visit={visit} routeNumber={routeNumber} isOverdue={isOverdue} />
        <VisitLines visit={visit} onToggleLine={toggleLine} onOpenNote={openNote} />
        {visit.objectNotes && <Banner tone="warning" icon="key-outline" text={visit.objectNotes} />}
        {visit.note && <Banner tone="info" icon="information-outline" text={visit.note} />}
        {visit.completionNote && (
          <Banner
            tone="neutral"
            icon="note-edit-outline"
            text={visit.completionNote}
            onPress={openNote}
          />
        )}
        {visit.amountToCollectCents !== undefined && (
          <OnSitePayment lines={visit.lines} onPaid={markDone} />
        )}
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            label={t('worklist.notPossible')}
            onPress={askWhyNotPossible}
          />
          <Button
            stretch
            variant="success"
            icon="check"
            label={t('worklist.done')}
            onPress={markDone}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.brand },
});
