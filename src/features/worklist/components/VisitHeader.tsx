import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assignment } from '../../../services/api';
import { AppText, Column, IconButton, Row, Tile } from '../../../shared/components';
import { useIsNarrowLayout, useOpenLink } from '../../../shared/hooks';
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
  const openLink = useOpenLink();
  const { street, city } = splitAddress(visit.address);
  // In the narrow layout the street has a line of its own, so that its name is not broken.
  const isNarrow = useIsNarrowLayout();
  const streetHeading = <AppText variant="heading">{street}</AppText>;

  return (
    <Column gap="xs">
      {isNarrow && streetHeading}
      <Row gap="xxs" align="flex-start" style={styles.header}>
        <Column style={styles.number}>
          <Tile tone={isOverdue ? 'danger' : 'info'} text={String(routeNumber)} />
        </Column>
        <Column stretch style={styles.text}>
          {!isNarrow && streetHeading}
          <AppText variant="caption" color="textSecondary">
            {joinDetails(visit.relationName, city)}
          </AppText>
          {isOverdue && (
            <AppText variant="label" tone="danger">
              {t('worklist.plannedFor', { date: formatDate(visit.date, 'weekdayDayMonthShort') })}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="near-me"
          label={t('worklist.navigate', { address: street })}
          onPress={() => openLink(buildNavigationUrl(visit.address))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The icon button's touch target is larger than its tile.
  header: { marginTop: -spacing.xs, marginRight: -spacing.xs },
  number: { marginTop: spacing.xs },
  text: { marginTop: spacing.xs, marginLeft: spacing.sm },
});
