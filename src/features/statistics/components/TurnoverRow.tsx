import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../shared/components';
import { formatWholeEuros } from '../../../shared/utils/money';
import { buildSegments, type Range, type Turnover } from '../chartScale';
import { describeTurnover } from '../labels';
import { BarRow } from './BarRow';
import { SERIES_COLORS } from './Legend';

interface Props {
  name: string;
  turnover: Turnover;
  /** The range that all rows share; without it the row has no bar. */
  range?: Range;
  onPress?(): void;
}

export function TurnoverRow({ name, turnover, range, onPress }: Props): ReactElement {
  const label = describeTurnover(name, turnover);
  const segments = range ? buildSegments(turnover, range) : [];
  const row = (
    <BarRow
      name={name}
      value={formatWholeEuros(turnover.realizedCents)}
      secondaryValue={
        turnover.expectedCents === 0
          ? undefined
          : `+\u00a0${formatWholeEuros(turnover.expectedCents)}`
      }
      segments={segments.map(segment => ({ ...segment, color: SERIES_COLORS[segment.series] }))}
    />
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {row}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {row}
    </View>
  );
}
