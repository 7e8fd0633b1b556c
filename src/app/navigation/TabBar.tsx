import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../../shared/components';
import { colors, radius, sizes, spacing } from '../../theme';

interface Props extends BottomTabBarProps {
  /** The outlined and the filled icon of each route. */
  icons: Record<string, [IconName, IconName]>;
  raisedAction?: { label: string; onPress(): void };
}

const MAX_LABEL_SCALE = 1.15;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  raisedAction,
}: Props): ReactElement {
  const middleIndex = state.routes.length / 2;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'textSecondary';
          const { title } = descriptors[route.key].options;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[
                styles.tab,
                raisedAction && index === middleIndex && styles.afterRaisedButton,
              ]}
            >
              <Icon
                name={icons[route.name][isSelected ? 1 : 0]}
                size="iconLarge"
                color={colors[color]}
              />
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {title}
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
