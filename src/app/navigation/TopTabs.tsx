import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../shared/components';
import { colors, sizes, spacing } from '../../theme';
import type { TabAppearance } from './tabs';

export interface TopTabsProps {
  tabs: Record<string, TabAppearance>;
  selectedTab: string;
  onBrand?: boolean;
  onSelectTab(name: string): void;
}

/** The wide layout's row of underlined tabs. It fills the height and the free width of its row. */
export function TopTabs({ tabs, selectedTab, onBrand, onSelectTab }: TopTabsProps): ReactElement {
  const { t } = useTranslation();
  const selectedColor = onBrand ? 'onBrand' : 'brand';
  const unselectedColor = onBrand ? 'onBrandSecondary' : 'textOnTrack';
  return (
    <Row role="tablist" gap="xs" align="stretch" stretch style={styles.tabs}>
      {Object.entries(tabs).map(([name, { labelKey, icon, selectedIcon }]) => {
        const isSelected = name === selectedTab;
        const color = isSelected ? selectedColor : unselectedColor;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => onSelectTab(name)}
            style={[styles.tab, isSelected && { borderBottomColor: colors[color] }]}
          >
            <Icon name={isSelected ? selectedIcon : icon} color={colors[color]} />
            <AppText variant="action" color={color}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { alignSelf: 'stretch' },
  tab: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: sizes.stripe,
    borderBottomColor: colors.transparent,
  },
});
