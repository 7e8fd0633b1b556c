import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assignment } from '../../../services/api';
import {
  AppText,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  StatusBadge,
  Tile,
} from '../../../shared/components';
import { formatTime } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';
import { useReportProgress } from '../hooks/useReportProgress';
import type { VisitSheet } from './VisitSheets';

interface Props {
  visit: Assignment;
  isPending: boolean;
  onOpenSheet(sheet: VisitSheet): void;
}

/** A visit that is done or was not possible. */
export function ClosedVisit({ visit, isPending, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const reportProgress = useReportProgress(visit);
  const { doneAt, relationName: name, onSitePaymentMethod, completionNote } = visit;
  const unperformedCount = visit.lines.filter(line => !line.performed).length;
  const summary = joinDetails(
    doneAt ? t('worklist.doneAt', { time: formatTime(doneAt) }) : t('worklist.notPossible'),
    visit.skipReason,
    doneAt && unperformedCount > 0 && t('worklist.unperformed', { count: unperformedCount }),
    onSitePaymentMethod && t(`worklist.paid.${onSitePaymentMethod}`),
    isPending && t('worklist.waitingToBeSent'),
  );

  return (
    <Card>
      <Row gap="xs" style={styles.row}>
        {doneAt ? <Tile tone="success" icon="check" /> : <Tile tone="warning" icon="close" />}
        <Column stretch style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {summary}
          </AppText>
          {completionNote && (
            <AppText variant="caption" numberOfLines={2}>
              {completionNote}
            </AppText>
          )}
        </Column>
        <IconButton
          variant="plain"
          icon="note-edit-outline"
          label={t('worklist.noteFor', { name })}
          onPress={() => onOpenSheet({ kind: 'note', visit })}
        />
        {visit.status === 'invoiced' ? (
          <StatusBadge status="invoiced" />
        ) : (
          <Button
            variant="link"
            label={t('worklist.undo')}
            accessibilityLabel={t('worklist.undoFor', { name })}
            onPress={() => reportProgress({ status: 'planned' })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  text: { marginLeft: spacing.sm },
});
