import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useGetRelationQuery } from '../../../services/api';
import { QueryPlaceholder, Screen, ScrollContent } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { BuilderHeader } from '../components/builder/BuilderHeader';
import { BuilderSteps } from '../components/builder/BuilderSteps';
import { RelationStep } from '../components/builder/RelationStep';

export function InvoiceBuilderScreen({ route }: ScreenProps<'InvoiceBuilder'>): ReactElement {
  const [relationId, setRelationId] = useState(route.params.relationId);
  const relationQuery = useGetRelationQuery(relationId ? { relationId } : skipToken);

  if (relationId && relationQuery.currentData) {
    return (
      <Screen>
        <BuilderSteps
          relation={relationQuery.currentData}
          onChangeRelation={() => setRelationId(undefined)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <BuilderHeader step={relationId ? 'work' : 'relation'} />
      {relationId ? (
        <ScrollContent>
          <QueryPlaceholder query={relationQuery} />
        </ScrollContent>
      ) : (
        <RelationStep onSelect={setRelationId} />
      )}
    </Screen>
  );
}
