import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../services/session';
import { AppText, Avatar, Button, Logo, Row } from '../../shared/components';
import { colors, sizes } from '../../theme';
import { TopTabs, type TopTabsProps } from './TopTabs';

interface Props extends TopTabsProps {
  onAddAssignment?(): void;
}

/** Replaces the tab bar in the wide layout. */
export function TopNavigationBar({ onAddAssignment, ...tabProps }: Props): ReactElement {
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
        <TopTabs {...tabProps} />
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
  content: {
    height: sizes.listRow,
    width: '100%',
    maxWidth: sizes.pageMaxWidth,
    paddingHorizontal: sizes.gutter,
  },
});
