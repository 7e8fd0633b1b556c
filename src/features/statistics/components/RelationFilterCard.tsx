import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconButton, ListItem, Row } from '../../../shared/components';

interface Props {
  relation: { id: string; name: string };
  onClear(): void;
}

/** Shows which relation the figures are limited to. */
export function RelationFilterCard({ relation, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="xxs">
        <Column stretch>
          <ListItem
            title={relation.name}
            subtitle={t('statistics.relationOnly')}
            onPress={() => navigation.navigate('RelationDetail', { relationId: relation.id })}
          />
        </Column>
        <IconButton
          variant="plain"
          icon="close"
          label={t('statistics.showAllRelations')}
          onPress={onClear}
        />
      </Row>
    </Card>
  );
}
