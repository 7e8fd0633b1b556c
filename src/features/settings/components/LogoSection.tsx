import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useDeleteLogoMutation, useGetLogoQuery } from '../../../services/api';
import { useDevice } from '../../../services/device';
import {
  AppText,
  ConfirmDialog,
  QueryPlaceholder,
  SendButton,
  useSnackbar,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { sizes } from '../../../theme';
import { useUploadPickedLogoMutation } from '../logoApi';
import { FieldSection } from './FieldSection';

/** A logo is stored as soon as it is chosen, apart from the form around it. */
export function LogoSection(): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const query = useGetLogoQuery();
  const [uploadLogo, { isLoading: isUploading }] = useUploadPickedLogoMutation();
  const [deleteLogo, { isLoading: isDeleting }] = useDeleteLogoMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const jpeg = query.currentData?.jpeg;

  async function chooseLogo(): Promise<void> {
    const file = await files.pickFile('image');
    if (file) {
      await uploadLogo(file).unwrap();
      showSnackbar({ text: t('settings.logo.saved') });
    }
  }

  function removeLogo(): void {
    setIsConfirming(false);
    runAction(() => deleteLogo().unwrap());
  }

  return (
    <FieldSection icon="image-outline" title={t('settings.logo.title')}>
      {!query.currentData && <QueryPlaceholder query={query} />}
      {jpeg && (
        <Image
          accessible
          alt={t('settings.logo.current')}
          source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('settings.logo.hint')}
      </AppText>
      <SendButton
        variant={jpeg ? 'secondary' : 'dashed'}
        icon="image-plus-outline"
        keepsLabel
        label={t(jpeg ? 'settings.logo.replace' : 'settings.logo.add')}
        isLoading={isUploading}
        onPress={() => runAction(chooseLogo)}
      />
      {jpeg && (
        <SendButton
          variant="secondaryDanger"
          keepsLabel
          icon="delete-outline"
          label={t('settings.logo.remove')}
          isLoading={isDeleting}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.logo.removeTitle')}
        message={t('settings.logo.removeMessage')}
        confirmLabel={t('common.delete')}
        requiresConnection
        onConfirm={removeLogo}
        onCancel={() => setIsConfirming(false)}
      />
    </FieldSection>
  );
}

const styles = StyleSheet.create({
  logo: { width: '100%', height: sizes.illustration },
});
