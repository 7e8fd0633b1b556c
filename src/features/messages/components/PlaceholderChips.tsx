import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../shared/components';
import { colors, radius, sizes, spacing } from '../../../theme';

const PLACEHOLDER_NAMES = ['relation', 'date', 'week', 'object'] as const;

interface Props {
  onSelect(placeholder: string): void;
}

export function PlaceholderChips({ onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {PLACEHOLDER_NAMES.map(name => (
        <Touchable
          key={name}
          aria-label={t('messages.insert', { name: t(`messages.placeholders.${name}`) })}
          onPress={() => onSelect(`{${name}}`)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <AppText variant="label" color="brandDark">
              +{t(`messages.placeholders.${name}`)}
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
