import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assignment } from '../../../services/api';
import {
  AppText,
  Button,
  Card,
  Column,
  Row,
  StatusBadge,
  Tile,
  Touchable,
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

/** A visit that is done or was not possible. Pressing it opens its note. */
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
      <Row style={styles.row}>
        <Touchable
          accessibilityHint={t('worklist.noteFor', { name })}
          onPress={() => onOpenSheet({ kind: 'note', visit })}
          style={styles.summary}
        >
          {doneAt ? <Tile tone="success" icon="check" /> : <Tile tone="warning" icon="close" />}
          <Column stretch>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
            {completionNote && (
              <AppText variant="caption" numberOfLines={2}>
                {completionNote}
              </AppText>
            )}
          </Column>
        </Touchable>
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
  row: { paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
