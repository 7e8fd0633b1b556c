import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery } from '../../../services/api';
import { IconButton, MetricsHeader } from '../../../shared/components';
import { useOpenLink } from '../../../shared/hooks';
import { RelationMenu } from './RelationMenu';

export function RelationHeader({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { currentData: relation } = useGetRelationQuery({ relationId });
  if (!relation) {
    return <MetricsHeader leading="back" title={t('relations.title')} />;
  }
  return (
    <MetricsHeader
      leading="back"
      title={relation.name}
      subtitle={
        relation.parentClientName
          ? t('relations.billedTo', { name: relation.parentClientName })
          : `${relation.street}, ${relation.city}`
      }
      actions={
        <>
          {relation.phone && (
            <IconButton
              variant="onBrand"
              icon="phone-outline"
              label={t('relations.call')}
              onPress={() => openLink(`tel:${relation.phone}`)}
            />
          )}
          <RelationMenu relation={relation} />
        </>
      }
    />
  );
}
