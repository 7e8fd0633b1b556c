import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  AppText,
  Banner,
  Button,
  Column,
  FieldScrollView,
  FocusedStatusBar,
  LanguageSegments,
  Logo,
  Screen,
} from '../../../shared/components';
import { describeFailure, FormTextField } from '../../../shared/forms';
import { useIsCompactLayout } from '../../../shared/hooks';
import { colors, sizes, spacing } from '../../../theme';
import { useOpenAccountPage } from '../hooks/useOpenAccountPage';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, setFocus, isSaving, failure } = useSignInForm();
  const openAccountPage = useOpenAccountPage();
  const isCompact = useIsCompactLayout();
  const isUnknownAccount = failure?.code === 'unknown_account';
  const canRetry = failure !== null && failure.kind !== 'refused';

  return (
    <Screen>
      <FocusedStatusBar />
      <SafeAreaView style={styles.page}>
        <FieldScrollView contentContainerStyle={styles.content}>
          <Column gap={isCompact ? 'sm' : 'lg'} style={styles.form}>
            <Column align="center" gap="xs">
              <Logo size={isCompact ? sizes.compactIllustration : sizes.logo} />
              <AppText role="heading" variant="display" style={styles.name}>
                Zeemplan
              </AppText>
              <AppText color="textSecondary">{t('auth.subtitle')}</AppText>
            </Column>
            <FormTextField
              control={control}
              name="email"
              kind="email"
              label={t('auth.email')}
              autoComplete="username"
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('password')}
            />
            <FormTextField
              control={control}
              name="password"
              kind="password"
              label={t('auth.password')}
              autoComplete="current-password"
              enterKeyHint="done"
              onSubmitEditing={submit}
            />
            {failure && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                text={describeFailure(failure)}
                actionLabel={isUnknownAccount ? t('auth.createAccount') : undefined}
                onPress={isUnknownAccount ? () => openAccountPage('/signup') : undefined}
              />
            )}
            <Button
              label={t(canRetry ? 'common.retry' : 'auth.signIn')}
              isLoading={isSaving}
              onPress={submit}
            />
            <View style={styles.links}>
              <Button
                variant="link"
                label={t('auth.forgotPassword')}
                onPress={() => openAccountPage('/forgot-password')}
              />
              <Button
                variant="link"
                label={t('auth.createAccount')}
                onPress={() => openAccountPage('/signup')}
              />
            </View>
            <Column style={styles.languages}>
              <LanguageSegments />
            </Column>
          </Column>
        </FieldScrollView>
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  form: { width: '100%', maxWidth: sizes.dialogMaxWidth },
  name: { marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
  languages: { alignSelf: 'center', width: '75%' },
});
