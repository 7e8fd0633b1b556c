import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRelationQuery } from '../../../services/api';
import { IconButton, MetricsHeader } from '../../../shared/components';

export function RelationHeader({ relationId }: { relationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: relation } = useGetRelationQuery({ relationId });
  return (
    <MetricsHeader
      leading="back"
      title={relation?.name ?? t('relations.title')}
      subtitle={
        relation?.parentClientName
          ? t('relations.billedTo', { name: relation.parentClientName })
          : relation?.street
      }
      actions={
        <IconButton
          variant="onBrand"
          icon="calendar-plus"
          label={t('relations.plan')}
          onPress={() => navigation.navigate('AssignmentEditor', { relationId })}
        />
      }
    />
  );
}
