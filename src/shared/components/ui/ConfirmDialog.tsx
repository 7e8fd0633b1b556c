import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Button, SendButton } from './Button';
import { Column } from './Stack';

interface Props {
  isVisible: boolean;
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  /** Disables the confirmation while offline, as SendButton does. */
  requiresConnection?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** iOS only: runs after the dialog has disappeared. */
  onDismiss?(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'danger',
  requiresConnection,
  onConfirm,
  onCancel,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const ConfirmButton = requiresConnection ? SendButton : Button;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onCancel}
      onDismiss={onDismiss}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Column gap="lg" padding="xl" style={styles.dialog}>
          <Column gap="sm">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textOnTrack">{message}</AppText>
          </Column>
          <Column gap="sm">
            <ConfirmButton variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
});
