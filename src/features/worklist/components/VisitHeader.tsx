import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { Assignment } from '../../../services/api';
import { AppText, Column, IconButton, Row, Tile, useSnackbar } from '../../../shared/components';
import { formatDate } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';
import { buildNavigationUrl, splitAddress } from '../address';

interface Props {
  visit: Assignment;
  routeNumber: number;
  isOverdue: boolean;
}

export function VisitHeader({ visit, routeNumber, isOverdue }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { street, city } = splitAddress(visit.address);
  const openLink = (url: string) =>
    Linking.openURL(url).catch(() => showSnackbar({ text: t('worklist.noAppForLink') }));

  return (
    <Row gap="xxs" align="flex-start" style={styles.header}>
      <Column style={styles.number}>
        <Tile tone={isOverdue ? 'danger' : 'info'} text={String(routeNumber)} />
      </Column>
      <Column stretch style={styles.text}>
        <AppText variant="heading">{street}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(visit.relationName, city)}
        </AppText>
        {isOverdue && (
          <AppText variant="label" tone="danger">
            {t('worklist.plannedFor', { date: formatDate(visit.date, 'weekdayDayMonthShort') })}
          </AppText>
        )}
      </Column>
      {visit.phone && (
        <IconButton
          variant="neutral"
          icon="phone-outline"
          label={t('worklist.call', { name: visit.relationName })}
          onPress={() => openLink(`tel:${visit.phone}`)}
        />
      )}
      <IconButton
        icon="near-me"
        label={t('worklist.navigate', { address: street })}
        onPress={() => openLink(buildNavigationUrl(visit.address))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icon buttons' touch targets are larger than their tiles.
  header: { marginTop: -spacing.xs, marginRight: -spacing.xs },
  number: { marginTop: spacing.xs },
  text: { marginTop: spacing.xs, marginLeft: spacing.sm },
});
