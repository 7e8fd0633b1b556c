import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../services/session';
import { AppText, Avatar, Button, Icon, Logo, Row, Touchable } from '../../shared/components';
import { colors, sizes, spacing } from '../../theme';
import type { TabAppearance } from './tabs';

interface Props {
  tabs: Record<string, TabAppearance>;
  selectedTab: string;
  onSelectTab(name: string): void;
  onAddAssignment?(): void;
}

/** Replaces the tab bar in the wide layout. */
export function TopNavigationBar({
  tabs,
  selectedTab,
  onSelectTab,
  onAddAssignment,
}: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingTop: insets.top }]}>
      <Row gap="xl" style={styles.content}>
        <Row gap="sm">
          <Logo size={sizes.pill} />
          <AppText variant="heading">Zeemplan</AppText>
        </Row>
        <Row role="tablist" gap="xs" stretch>
          {Object.entries(tabs).map(([name, { labelKey, icon, selectedIcon }]) => {
            const isSelected = name === selectedTab;
            const color = isSelected ? 'brand' : 'textOnTrack';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isSelected}
                onPress={() => onSelectTab(name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon name={isSelected ? selectedIcon : icon} color={colors[color]} />
                <AppText variant="action" color={color}>
                  {t(labelKey)}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
        {onAddAssignment && (
          <Button icon="plus" label={t('assignments.new')} onPress={onAddAssignment} />
        )}
        {profile && <Avatar name={profile.name} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { width: '100%', maxWidth: sizes.pageMaxWidth, paddingHorizontal: sizes.gutter },
  tab: {
    height: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: sizes.stripe,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.brand },
});
