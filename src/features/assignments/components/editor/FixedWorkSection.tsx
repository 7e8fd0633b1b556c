import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery, useListObjectsQuery } from '../../../../services/api';
import { ListItem, QueryPlaceholder, TitledSection } from '../../../../shared/components';
import { joinDetails } from '../../../../shared/utils/text';
import { OrderChoices, type OrderChoice } from './OrderChoices';

interface Props {
  relationId: string;
  objectId: string;
  /** An occurrence's lines, which may have their own price or an archived order. */
  storedLines?: OrderChoice[];
}

/** Chooses the orders of existing work, whose object never changes. */
export function FixedWorkSection({ relationId, objectId, storedLines = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const { currentData: relation } = useGetRelationQuery({ relationId });
  const objectsQuery = useListObjectsQuery({ relationId });
  const object = objectsQuery.currentData?.items.find(({ id }) => id === objectId);
  const otherOrders = object?.orders.filter(({ id }) => !storedLines.some(line => line.id === id));
  return (
    <TitledSection icon="map-marker-outline" title={t('assignments.whereAndWhat')}>
      <ListItem
        title={relation?.name ?? t('assignments.relation')}
        subtitle={joinDetails(object?.label, object?.address)}
      />
      {objectsQuery.currentData ? (
        <OrderChoices objectId={objectId} orders={[...storedLines, ...(otherOrders ?? [])]} />
      ) : (
        <QueryPlaceholder query={objectsQuery} />
      )}
    </TitledSection>
  );
}
