import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListItem, Tile } from '../../../shared/components';
import type { IsoDate } from '../../../shared/utils/dates';

export function EmptyDayCard({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListItem
        leading={<Tile icon="calendar-plus" />}
        title={t('planning.day.empty')}
        subtitle={t('planning.day.plan')}
        onPress={() => navigation.navigate('AssignmentEditor', { date })}
      />
    </Card>
  );
}
