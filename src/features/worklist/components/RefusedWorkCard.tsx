import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useAcceptRefusedWorkMutation,
  useDismissRefusedWorkMutation,
  type RefusedWork,
} from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  ConfirmDialog,
  ListItem,
  Row,
  SendButton,
  useSnackbar,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { formatDate, formatTime, getCompanyDate } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';

export function RefusedWorkCard({ report }: { report: RefusedWork }): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const [acceptWork, { isLoading: isAccepting }] = useAcceptRefusedWorkMutation();
  const [dismissWork, { isLoading: isDismissing }] = useDismissRefusedWorkMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: refusedWorkId, assignmentState, onSitePaymentMethod, doneAt } = report;
  const canAccept = assignmentState !== 'invoiced' && assignmentState !== 'ordersDeleted';

  const acceptReport = () =>
    runAction(async () => {
      await acceptWork({ refusedWorkId }).unwrap();
      showSnackbar({ text: t('worklist.review.accepted') });
    });

  function dismissReport(): void {
    setIsConfirming(false);
    runAction(() => dismissWork({ refusedWorkId }).unwrap());
  }

  return (
    <Card style={styles.card}>
      <ListItem
        leading={<Avatar name={report.employeeName} />}
        title={report.relationName}
        subtitle={report.address}
      />
      <Column gap="sm" padding="md">
        <AppText variant="action">
          {joinDetails(
            t('worklist.review.doneBy', {
              name: report.employeeName,
              date: formatDate(getCompanyDate(doneAt), 'dayMonth'),
              time: formatTime(doneAt),
            }),
            onSitePaymentMethod && t(`worklist.paid.${onSitePaymentMethod}`),
          )}
        </AppText>
        {report.completionNote && <AppText>{report.completionNote}</AppText>}
        <Banner
          tone={canAccept ? 'info' : 'warning'}
          icon="information-outline"
          text={t(`worklist.review.states.${assignmentState}`)}
        />
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            stretch={!canAccept}
            label={t('worklist.review.dismiss')}
            disabled={!isOnline || isAccepting}
            isLoading={isDismissing}
            onPress={() => setIsConfirming(true)}
          />
          {canAccept && (
            <SendButton
              stretch
              label={t('worklist.review.accept')}
              isLoading={isAccepting}
              onPress={acceptReport}
            />
          )}
        </Row>
        <ConfirmDialog
          isVisible={isConfirming}
          title={t('worklist.review.dismissTitle')}
          message={t('worklist.review.dismissMessage')}
          confirmLabel={t('worklist.review.dismissConfirm')}
          onConfirm={dismissReport}
          onCancel={() => setIsConfirming(false)}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
