import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListUsersQuery, type Series, type WorkObject } from '../../../services/api';
import {
  ActionRow,
  AppText,
  Banner,
  Button,
  Column,
  Row,
  TitledSection,
} from '../../../shared/components';
import { describeRecurrence } from '../../../shared/utils/recurrence';
import { getFirstName, joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';
import { NavigationRow } from './NavigationRow';
import { OrderRow } from './OrderRow';

interface Props {
  object: WorkObject;
  /** The object's series that have not ended. */
  series: Series[];
  canPlan: boolean;
}

export function ObjectSection({ object, series, canPlan }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: objectId, relationId } = object;
  return (
    <TitledSection icon="map-marker-outline" title={object.label}>
      <Column>
        <Row style={styles.address}>
          <AppText variant="caption" color="textSecondary" stretch style={styles.addressText}>
            {object.address}
          </AppText>
          <Button
            variant="link"
            label={t('common.edit')}
            accessibilityLabel={t('relations.object.editNamed', { name: object.label })}
            onPress={() => navigation.navigate('ObjectEditor', { relationId, objectId })}
          />
        </Row>
        {object.notes && (
          <Column style={styles.notes}>
            <Banner tone="warning" icon="key-outline" text={object.notes} />
          </Column>
        )}
      </Column>
      {object.orders.map(order => (
        <OrderRow key={order.id} order={order} />
      ))}
      {series.map(item => (
        <SeriesRow key={item.id} series={item} />
      ))}
      <NavigationRow
        icon="history"
        text={t('relations.history.title')}
        onPress={() => navigation.navigate('ObjectHistory', { objectId })}
      />
      <ActionRow
        icon="plus"
        label={t('relations.order.add')}
        onPress={() => navigation.navigate('OrderEditor', { objectId })}
      />
      {canPlan && object.orders.length > 0 && (
        <ActionRow
          icon="calendar-plus"
          label={t('relations.plan')}
          onPress={() => navigation.navigate('AssignmentEditor', { relationId, objectId })}
        />
      )}
    </TitledSection>
  );
}

function SeriesRow({ series }: { series: Series }): ReactElement {
  const navigation = useNavigation();
  const employee = useListUsersQuery().currentData?.items.find(
    ({ id }) => id === series.employeeId,
  );
  return (
    <NavigationRow
      icon={series.recurrence === 'none' ? 'calendar-outline' : 'repeat'}
      text={joinDetails(describeRecurrence(series), employee && getFirstName(employee.name))}
      onPress={() => navigation.navigate('AssignmentEditor', { seriesId: series.id })}
    />
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  addressText: { paddingVertical: spacing.sm },
  notes: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
