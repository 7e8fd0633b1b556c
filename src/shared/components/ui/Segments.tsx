import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface OptionGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const MAX_LABEL_SCALE = 1.3;

/** Options that do not fit side by side wrap to a second line. */
export function Segments<const Value>({
  label,
  options,
  value,
  onChange,
  onBrand,
}: OptionGroupProps<Value> & { onBrand?: boolean }): ReactElement {
  const unselectedColor = onBrand ? 'onBrand' : 'textOnTrack';
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, onBrand && styles.trackOnBrand]} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'brandDark' : unselectedColor}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = (sizes.touchTarget - sizes.tile) / 2;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: sizes.stripe },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    borderRadius: sizes.tile / 2,
    backgroundColor: colors.track,
  },
  trackOnBrand: { backgroundColor: colors.brandDark },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    height: sizes.touchTarget,
    paddingVertical: TRACK_INSET + sizes.stripe,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.pill,
  },
  selectedSegment: { backgroundColor: colors.card },
});
