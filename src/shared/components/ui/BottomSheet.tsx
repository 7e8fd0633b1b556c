import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../../theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { AppText } from './AppText';
import { FieldScrollView } from './FieldScrollView';

interface Props {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Gives the sheet its full height and leaves scrolling to the children, such as a FlashList. */
  isFullHeight?: boolean;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
  /** iOS only: runs after the sheet has disappeared. */
  onDismiss?(): void;
}

/** iOS shows one modal at a time: render a sheet or dialog that opens from this one inside it. */
export function BottomSheet({
  isVisible,
  title,
  subtitle,
  isFullHeight,
  children,
  footer,
  onClose,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          isWide && styles.wideScrim,
          { paddingTop: insets.top + spacing.xxxl },
        ]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.dialog,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <View style={[styles.handle, isWide && styles.hiddenHandle]} />
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textSecondary" align="center">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {isFullHeight ? (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            <FieldScrollView bounces={false} contentContainerStyle={styles.content}>
              {children}
            </FieldScrollView>
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  wideScrim: { justifyContent: 'center', paddingBottom: spacing.xxxl },
  dialog: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  hiddenHandle: { height: 0 },
  fullHeight: { flex: 1 },
  header: {
    alignItems: 'center',
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: sizes.sheetHandle,
    height: spacing.xs,
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.buttonBorder,
  },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
});
