import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Relation } from '../../../services/api';
import { Badge, Card, ListItem, Tile } from '../../../shared/components';
import type { IsoDate } from '../../../shared/utils/dates';
import { formatWholeEuros } from '../../../shared/utils/money';
import { spacing } from '../../../theme';
import { describeRelation } from '../relationText';

interface Props {
  relation: Relation;
  today: IsoDate;
  onPress(): void;
}

export function RelationRow({ relation, today, onPress }: Props): ReactElement {
  const { t } = useTranslation();

  function renderBadge(): ReactElement | undefined {
    if (relation.overdueCents > 0) {
      const amount = formatWholeEuros(relation.overdueCents);
      return <Badge tone="danger" label={t('relations.amountDue', { amount })} />;
    }
    if (!relation.active) {
      return <Badge tone="neutral" label={t('relations.inactive')} />;
    }
    return relation.kind === 'client' ? (
      <Badge tone="accent" label={t('relations.clientBadge')} />
    ) : undefined;
  }

  return (
    <Card style={styles.card}>
      <ListItem
        leading={<RelationTile relation={relation} />}
        title={relation.name}
        subtitle={describeRelation(relation, today)}
        trailing={renderBadge()}
        detailKey={relation.id}
        onPress={onPress}
      />
    </Card>
  );
}

function RelationTile({ relation }: { relation: Relation }): ReactElement {
  if (relation.kind === 'client') {
    return <Tile tone="accent" icon="domain" />;
  }
  if (relation.nothingPlanned) {
    return <Tile tone="warning" icon="calendar-alert-outline" />;
  }
  const isBusiness = relation.vatNumber ?? relation.cocNumber ?? relation.parentClientId;
  return (
    <Tile
      tone={relation.active ? 'info' : 'neutral'}
      icon={isBusiness ? 'storefront-outline' : 'home-outline'}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
