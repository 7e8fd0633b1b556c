import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../shared/components';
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
            <Icon name="plus" size="iconSmall" color={colors.brandDark} />
            <AppText variant="label" color="brandDark">
              {t(`messages.placeholders.${name}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
});
