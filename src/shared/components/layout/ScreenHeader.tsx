import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../../theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { FocusedStatusBar } from './FocusedStatusBar';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An error line under the title. */
  errorText?: string;
  /** The button that leaves the screen. A tab has none, and a larger title. */
  leading?: 'back' | 'close';
  /** Shown before the title. */
  avatar?: ReactNode;
  /** IconButtons. */
  actions?: ReactNode;
  onBrand?: boolean;
  /** Controls under the title row, such as a search field or a stepper. */
  children?: ReactNode;
}

// The header is pinned, so a very long name must not push the content off the screen.
const MAX_LINE_COUNT = 3;

export function ScreenHeader({
  title,
  subtitle,
  errorText,
  leading,
  avatar,
  actions,
  onBrand,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();
  const hasSmallTitle = leading ? !onBrand || isCompact : isNarrow && actions !== undefined;
  return (
    <View
      style={[
        onBrand ? styles.brandHeader : styles.header,
        { paddingTop: insets.top + spacing.xs },
      ]}
    >
      <FocusedStatusBar onBrand={onBrand} />
      <View style={[styles.titleRow, leading && styles.titleRowWithButton]}>
        {leading && (
          <IconButton
            variant={onBrand ? 'plainOnBrand' : 'plain'}
            icon={leading === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${leading}`)}
            onPress={navigation.goBack}
          />
        )}
        {avatar}
        <Column stretch>
          <AppText
            role="heading"
            variant={hasSmallTitle ? 'heading' : 'title'}
            color={onBrand ? 'onBrand' : 'text'}
            numberOfLines={MAX_LINE_COUNT}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={onBrand ? 'onBrandSecondary' : 'textSecondary'}
              numberOfLines={MAX_LINE_COUNT}
            >
              {subtitle}
            </AppText>
          ) : null}
          {errorText ? <FieldError text={errorText} /> : null}
        </Column>
        {actions}
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  brandHeader: { backgroundColor: colors.brand },
  titleRow: {
    minHeight: sizes.raisedButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  titleRowWithButton: { paddingLeft: spacing.xs },
  controls: { gap: spacing.xs, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
