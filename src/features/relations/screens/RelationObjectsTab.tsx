import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListObjectsQuery } from '../../../services/api';
import { Button, EmptyState, QueryView, ScrollContent } from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';
import { ObjectSection } from '../components/ObjectSection';

export function RelationObjectsTab({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListObjectsQuery({ relationId });
  const addObject = () => navigation.navigate('ObjectEditor', { relationId });
  return (
    <ScrollContent refresh={usePullToRefresh(query.refetch)}>
      <QueryView query={query}>
        {({ items: objects }) =>
          objects.length === 0 ? (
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
                <ObjectSection key={object.id} object={object} />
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
