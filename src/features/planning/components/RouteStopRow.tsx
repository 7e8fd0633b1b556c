import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import { CardSlice, Column, IconButton, ListItem, Row, Tile } from '../../../shared/components';

interface Props {
  stop: Assignment;
  index: number;
  stopCount: number;
  onMoveTo(index: number): void;
  onChoosePosition(): void;
}

export function RouteStopRow({
  stop,
  index,
  stopCount,
  onMoveTo,
  onChoosePosition,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isFirst = index === 0;
  const isLast = index === stopCount - 1;
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Row gap="xxs">
        <Column stretch>
          <ListItem
            leading={<Tile text={String(index + 1)} />}
            title={stop.relationName}
            subtitle={stop.address}
            trailing={false}
            onPress={onChoosePosition}
          />
        </Column>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t('planning.route.moveUp', { name: stop.relationName })}
          disabled={isFirst}
          onPress={() => onMoveTo(index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t('planning.route.moveDown', { name: stop.relationName })}
          disabled={isLast}
          onPress={() => onMoveTo(index + 1)}
        />
      </Row>
    </CardSlice>
  );
}
