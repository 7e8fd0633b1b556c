import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssignmentLine, OnSitePaymentMethod } from '../../../services/api';
import { AppText, Button, Column, Row } from '../../../shared/components';
import { sumItems } from '../../../shared/utils/collections';
import { formatCents } from '../../../shared/utils/money';
import { colors, radius } from '../../../theme';

interface Props {
  lines: AssignmentLine[];
  onPaid(method: OnSitePaymentMethod, amountCents: number): void;
}

const METHODS = ['cash', 'card'] as const;

/** The amount for the ticked lines, with the buttons that mark the visit done and paid. */
export function OnSitePayment({ lines, onPaid }: Props): ReactElement {
  const { t } = useTranslation();
  const amountCents = sumItems(lines, line =>
    line.performed ? (line.amountToCollectCents ?? 0) : 0,
  );
  return (
    <Column gap="sm" padding="md" style={styles.panel}>
      <Row>
        <AppText variant="action" stretch>
          {t('worklist.toCollect')}
        </AppText>
        <AppText variant="heading" tabular>
          {formatCents(amountCents)}
        </AppText>
      </Row>
      <Row gap="sm" align="stretch">
        {METHODS.map(method => (
          <Button
            key={method}
            stretch
            variant="secondary"
            label={t(`worklist.doneAndPaid.${method}`)}
            onPress={() => onPaid(method, amountCents)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
});
