import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateAssignmentMutation, type Assignment } from '../../../services/api';
import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  ListItem,
  SendButton,
  Tile,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { formatTime } from '../../../shared/utils/dates';
import { formatMinutes, joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';
import { isUnfinished } from '../../assignments';

interface Props {
  assignment: Assignment;
  routeNumber: number;
}

export function VisitCard({ assignment, routeNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const [updateAssignment, { isLoading }] = useUpdateAssignmentMutation();
  const setStatus = (status: 'done' | 'planned') =>
    runAction(() =>
      updateAssignment({ assignmentId: assignment.id, assignmentPatch: { status } }).unwrap(),
    );

  if (!isUnfinished(assignment)) {
    return (
      <Card style={styles.card}>
        <ListItem
          leading={
            assignment.doneAt ? (
              <Tile tone="success" icon="check" />
            ) : (
              <Tile tone="warning" icon="close" />
            )
          }
          title={assignment.relationName}
          subtitle={
            assignment.doneAt
              ? t('worklist.doneAt', { time: formatTime(assignment.doneAt) })
              : joinDetails(t('common.status.skipped'), assignment.skipReason)
          }
          trailing={
            <Button variant="link" label={t('common.undo')} onPress={() => setStatus('planned')} />
          }
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <ListItem
        leading={<Tile text={String(routeNumber)} />}
        title={assignment.address}
        subtitle={joinDetails(
          assignment.relationName,
          assignment.objectLabel,
          formatMinutes(assignment.minutes),
        )}
      />
      <Column gap="sm" padding="md">
        {assignment.lines.map(line => (
          <AppText key={line.orderId}>{line.description}</AppText>
        ))}
        {assignment.objectNotes && (
          <Banner tone="warning" icon="key-outline" text={assignment.objectNotes} />
        )}
        <SendButton
          variant="success"
          icon="check"
          label={t('worklist.done')}
          isLoading={isLoading}
          onPress={() => setStatus('done')}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
