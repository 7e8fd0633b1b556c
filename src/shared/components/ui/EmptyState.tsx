import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, type Tone } from '../../../theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'info', title, message, children }: Props): ReactElement {
  const isCompact = useIsCompactLayout();
  const size = isCompact ? sizes.compactIllustration : sizes.illustration;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View
        style={[
          styles.illustration,
          { width: size, height: size, backgroundColor: tones[tone].fill },
        ]}
      >
        <Icon
          name={icon}
          size={isCompact ? 'iconLarge' : 'iconIllustration'}
          color={tones[tone].text}
        />
      </View>
      <Column gap="sm" style={styles.block}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.block}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  compact: { gap: spacing.md, paddingHorizontal: 0, paddingVertical: spacing.lg },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  block: { width: '100%', maxWidth: sizes.dialogMaxWidth },
});
