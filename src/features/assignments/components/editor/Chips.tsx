import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable, type Option } from '../../../../shared/components';
import { colors, radius, sizes, spacing } from '../../../../theme';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  role: 'radio' | 'checkbox';
  options: readonly (Option<Value> & { accessibilityLabel?: string })[];
  selectedValues: readonly Value[];
  /** Wraps the chips into a grid. By default they share one row. */
  columnCount?: number;
  onPress(value: Value): void;
}

const MAX_LABEL_SCALE = 1.2;

export function Chips<const Value>({
  label,
  role,
  options,
  selectedValues,
  columnCount = options.length,
  onPress,
}: Props<Value>): ReactElement {
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onPress(option.value)}
            // Rounding down keeps the last chip of a row from wrapping.
            style={[styles.target, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="label"
                color={isSelected ? 'brandDark' : 'textOnTrack'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
              {option.hint ? (
                <AppText
                  variant="small"
                  color={isSelected ? 'brandDark' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {option.hint}
                </AppText>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  target: { minHeight: sizes.touchTarget, padding: spacing.xxs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brandTint },
});
