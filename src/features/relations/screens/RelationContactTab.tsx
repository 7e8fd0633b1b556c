import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery } from '../../../services/api';
import {
  ActionRow,
  DetailRow,
  QueryView,
  ScrollContent,
  TitledSection,
} from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';

export function RelationContactTab({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetRelationQuery({ relationId });
  return (
    <ScrollContent refresh={usePullToRefresh(query.refetch)}>
      <QueryView query={query}>
        {relation => (
          <TitledSection icon="card-account-details-outline" title={t('relations.contact')}>
            <DetailRow
              label={t('relations.address')}
              value={`${relation.street}\n${relation.postcode} ${relation.city}`}
            />
            {relation.email && <DetailRow label={t('relations.email')} value={relation.email} />}
            {relation.phone && <DetailRow label={t('relations.phone')} value={relation.phone} />}
            {relation.vatNumber && (
              <DetailRow label={t('relations.vatNumber')} value={relation.vatNumber} />
            )}
            <ActionRow
              icon="pencil-outline"
              label={t('relations.edit')}
              onPress={() => navigation.navigate('RelationEditor', { relationId })}
            />
          </TitledSection>
        )}
      </QueryView>
    </ScrollContent>
  );
}
