import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import type { OptionGroupProps } from './Segments';
import { Touchable } from './Touchable';

/** A scrolling row of pills. It extends through its parent's gutter to the screen's edges. */
export function FilterPills<const Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <AppText variant="label" color={isSelected ? 'onBrand' : 'textOnTrack'}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  group: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: sizes.gutter },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.pill,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.brand, backgroundColor: colors.brand },
});
