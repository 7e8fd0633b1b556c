import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetRelationQuery,
  useListObjectsQuery,
  useListSeriesQuery,
} from '../../../services/api';
import { Button, EmptyState, QueryView, ScrollContent } from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';
import { ClientCustomersRow } from '../components/ClientCustomersRow';
import { ObjectSection } from '../components/ObjectSection';
import { RelationMetrics } from '../components/RelationMetrics';

export function RelationObjectsTab({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: relation } = useGetRelationQuery({ relationId });
  const query = useListObjectsQuery({ relationId });
  const seriesQuery = useListSeriesQuery({ relationId });
  const refresh = usePullToRefresh(() => Promise.all([query.refetch(), seriesQuery.refetch()]));
  const isActive = relation?.active === true;
  const series = (isActive && seriesQuery.currentData?.items) || [];
  const addObject = () => navigation.navigate('ObjectEditor', { relationId });

  return (
    <ScrollContent refresh={refresh}>
      <RelationMetrics relationId={relationId} />
      {relation?.kind === 'client' && <ClientCustomersRow client={relation} />}
      <QueryView query={query}>
        {({ items: objects }) =>
          objects.length === 0 && relation?.kind !== 'client' ? (
            <EmptyState
              icon="home-city-outline"
              title={t('relations.object.emptyTitle')}
              message={t('relations.object.emptyMessage')}
            >
              <Button label={t('relations.object.add')} onPress={addObject} />
            </EmptyState>
          ) : (
            <>
              {objects.map(object => (
                <ObjectSection
                  key={object.id}
                  object={object}
                  series={series.filter(({ objectId }) => objectId === object.id)}
                  canPlan={isActive}
                />
              ))}
              <Button
                variant="dashed"
                icon="plus"
                label={t('relations.object.add')}
                onPress={addObject}
              />
            </>
          )
        }
      </QueryView>
    </ScrollContent>
  );
}
