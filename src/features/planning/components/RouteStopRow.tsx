import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assignment } from '../../../services/api';
import { AppText, CardSlice, Column, IconButton, Row, Touchable } from '../../../shared/components';
import { spacing } from '../../../theme';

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
        <Touchable onPress={onChoosePosition} style={styles.stop}>
          <AppText variant="strong" color="brand" align="center" tabular style={styles.number}>
            {index + 1}
          </AppText>
          <Column stretch>
            <AppText variant="strong">{stop.relationName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {stop.address}
            </AppText>
          </Column>
        </Touchable>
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

const styles = StyleSheet.create({
  stop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.md,
  },
  number: { minWidth: spacing.xxl },
});
