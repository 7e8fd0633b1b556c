import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services/sync';
import { colors, radius, sizes, spacing, type ColorName } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'brand', border: 'brand', text: 'onBrand' },
  success: { fill: 'success', border: 'success', text: 'onBrand' },
  danger: { fill: 'danger', border: 'danger', text: 'onBrand' },
  secondary: { fill: 'card', border: 'buttonBorder', text: 'text' },
  secondaryDanger: { fill: 'card', border: 'buttonBorder', text: 'danger' },
  dashed: { fill: 'card', border: 'brand', text: 'brand' },
  link: { fill: 'transparent', border: 'transparent', text: 'brand' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface Props {
  label: string;
  /** Replaces label for screen readers where it needs context, such as "Edit Stairwell A". */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  stretch?: boolean;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  stretch,
  onPress,
}: Props): ReactElement {
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        variant === 'dashed' && styles.dashed,
        variant === 'link' && styles.link,
        stretch && styles.stretch,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={colors[text]} />
      )}
      <AppText
        variant={variant === 'link' ? 'action' : 'strong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * A button for a write that needs the server. Offline it is disabled and says "Connect to send",
 * unless it keeps its label because the screen's main button says that already.
 */
export function SendButton({
  keepsLabel,
  ...props
}: Props & { keepsLabel?: boolean }): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Button {...props} />
  ) : (
    <Button
      {...props}
      {...(!keepsLabel && { label: t('common.connectToSend'), accessibilityLabel: undefined })}
      icon="cloud-off-outline"
      disabled
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  dashed: { borderStyle: 'dashed' },
  link: { paddingHorizontal: 0 },
  // Its label is centred anyway, and needs the whole width at a large text size.
  stretch: { flex: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
