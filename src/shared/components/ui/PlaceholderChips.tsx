import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  placeholders: { value: string; label: string }[];
  onSelect(placeholder: string): void;
}

/** Buttons that insert a placeholder, such as {relation}, into a template. */
export function PlaceholderChips({ placeholders, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {placeholders.map(({ value, label }) => (
        <Touchable
          key={value}
          aria-label={t('common.insert', { name: label })}
          onPress={() => onSelect(value)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <AppText variant="label" color="brandDark">
              +{label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
});
