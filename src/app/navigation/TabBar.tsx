import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, useSnackbarClearance } from '../../shared/components';
import { colors, radius, sizes, spacing } from '../../theme';
import type { TabAppearance } from './tabs';

interface Props extends BottomTabBarProps {
  tabs: Record<string, TabAppearance>;
  raisedAction?: { label: string; onPress(): void };
}

const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets, tabs, raisedAction }: Props): ReactElement {
  const { t } = useTranslation();
  const handleLayout = useSnackbarClearance();
  const middleIndex = state.routes.length / 2;
  return (
    <View onLayout={handleLayout} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'textSecondary';
          const { labelKey, icon, selectedIcon } = tabs[route.name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[
                styles.tab,
                raisedAction && index === middleIndex && styles.afterRaisedButton,
              ]}
            >
              <Icon
                name={isSelected ? selectedIcon : icon}
                size="iconLarge"
                color={colors[color]}
              />
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {raisedAction && (
        <Touchable
          aria-label={raisedAction.label}
          onPress={raisedAction.onPress}
          style={styles.raisedButton}
        >
          <Icon name="plus" size="iconLarge" color={colors.onBrand} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  afterRaisedButton: { marginLeft: sizes.raisedButton + spacing.sm },
  raisedButton: {
    position: 'absolute',
    top: -spacing.md,
    alignSelf: 'center',
    width: sizes.raisedButton,
    height: sizes.raisedButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
});
