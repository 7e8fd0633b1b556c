import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import { BottomSheet, Card, ChoiceRow } from '../../../shared/components';

interface Props {
  stops: Assignment[];
  movingIndex: number;
  onSelect(index: number): void;
  onClose(): void;
}

/** Moves a stop over any distance, by choosing the stop that it follows. */
export function RoutePositionSheet({ stops, movingIndex, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const predecessors = [null, ...stops.filter((_, index) => index !== movingIndex)];
  return (
    <BottomSheet
      isVisible
      title={stops[movingIndex].relationName}
      subtitle={t('planning.route.choosePosition')}
      onClose={onClose}
    >
      <Card>
        {predecessors.map((predecessor, index) => (
          <ChoiceRow
            key={predecessor?.objectId ?? 'first'}
            role="radio"
            label={
              predecessor
                ? t('planning.route.after', { name: predecessor.relationName })
                : t('planning.route.first')
            }
            hint={predecessor?.address}
            isChecked={index === movingIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
