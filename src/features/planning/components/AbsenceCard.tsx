import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Absence } from '../../../services/api';
import { AppText, Avatar, Button, Card, ListItem, Row, Tile } from '../../../shared/components';
import { formatDate, formatDateRange } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { spacing, tones } from '../../../theme';

interface Props {
  absence: Absence;
  isLoadingWork: boolean;
  onMoveWork(): void;
}

export function AbsenceCard({ absence, isLoadingWork, onMoveWork }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employeeName, startDate, endDate, unfinishedCount } = absence;
  const period =
    startDate === endDate
      ? formatDate(startDate, 'dayMonthYear')
      : formatDateRange({ from: startDate, to: endDate });
  return (
    <Card style={styles.card}>
      <ListItem
        leading={
          employeeName ? (
            <Avatar name={employeeName} />
          ) : (
            <Tile tone="neutral" icon="store-off-outline" />
          )
        }
        title={employeeName ?? t('planning.absence.closure')}
        subtitle={joinDetails(period, absence.reason)}
        onPress={() => navigation.navigate('AbsenceEditor', { absenceId: absence.id })}
      />
      {unfinishedCount > 0 && (
        <Row style={styles.warning}>
          <AppText variant="label" tone="warning" stretch>
            {t('planning.absence.stillPlanned', { count: unfinishedCount })}
          </AppText>
          <Button
            variant="link"
            label={t('planning.absence.moveWork')}
            isLoading={isLoadingWork}
            onPress={onMoveWork}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  warning: { paddingHorizontal: spacing.md, backgroundColor: tones.warning.fill },
});
