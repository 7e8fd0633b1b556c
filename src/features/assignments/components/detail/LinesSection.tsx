import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assignment, AssignmentLine } from '../../../../services/api';
import {
  AppText,
  Banner,
  Column,
  Icon,
  ListItem,
  Row,
  TitledSection,
} from '../../../../shared/components';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { isBillable, isPriceIncludingVat } from '../../assignmentStatus';
import { LineCorrectionSheet } from './LineCorrectionSheet';

export function LinesSection({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const [correctedLine, setCorrectedLine] = useState<AssignmentLine | null>(null);
  const canCorrect = assignment.status === 'done';
  return (
    <>
      <TitledSection icon="format-list-checks" title={t('assignments.work')}>
        {assignment.lines.map(line => (
          <ListItem
            key={line.orderId}
            title={line.description}
            subtitle={joinDetails(
              !line.performed && t('assignments.notPerformed'),
              line.waived && t('assignments.waived'),
              isPriceIncludingVat(line) && t('assignments.includingVat'),
            )}
            trailing={
              <Row gap="sm">
                <AppText
                  variant={isBillable(line) ? 'strong' : 'body'}
                  color={isBillable(line) ? 'text' : 'textSecondary'}
                  style={!isBillable(line) && styles.notBilled}
                  tabular
                >
                  {formatCents(line.amountCents ?? 0)}
                </AppText>
                {canCorrect && <Icon name="pencil-outline" size="iconSmall" />}
              </Row>
            }
            onPress={canCorrect ? () => setCorrectedLine(line) : undefined}
          />
        ))}
        {canCorrect && !assignment.lines.some(isBillable) && (
          <Column padding="md">
            <Banner
              tone="neutral"
              icon="cash-off"
              text={t(
                assignment.onSitePaymentMethod
                  ? 'assignments.paidButWaived'
                  : 'assignments.nothingToInvoice',
              )}
            />
          </Column>
        )}
      </TitledSection>
      {correctedLine && (
        <LineCorrectionSheet
          assignmentId={assignment.id}
          line={correctedLine}
          onClose={() => setCorrectedLine(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notBilled: { textDecorationLine: 'line-through' },
});
