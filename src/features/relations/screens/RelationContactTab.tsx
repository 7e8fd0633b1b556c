import type { ReactElement } from 'react';
import { useGetRelationQuery } from '../../../services/api';
import { QueryView, ScrollContent } from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';
import { ClientCustomersRow } from '../components/ClientCustomersRow';
import {
  AnnouncementDetails,
  ContactDetails,
  InvoicingDetails,
} from '../components/RelationDetails';
import { RelationMetrics } from '../components/RelationMetrics';

export function RelationContactTab({ relationId }: { relationId: string }): ReactElement {
  const query = useGetRelationQuery({ relationId });
  return (
    <ScrollContent refresh={usePullToRefresh(query.refetch)}>
      <RelationMetrics relationId={relationId} />
      <QueryView query={query}>
        {relation => (
          <>
            <ContactDetails relation={relation} />
            {relation.kind === 'client' && <ClientCustomersRow client={relation} />}
            <InvoicingDetails relation={relation} />
            <AnnouncementDetails relation={relation} />
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}
