import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  icon: IconName;
  text: string;
  /** Names what onPress does; without it a pressable banner shows a chevron. */
  actionLabel?: string;
  /** Omits the chevron, for banners that share a row. */
  isCompact?: boolean;
  onPress?(): void;
}

export function Banner({ tone, icon, text, actionLabel, isCompact, onPress }: Props): ReactElement {
  const { fill, border, text: textColor } = tones[tone];
  const style = [styles.banner, { backgroundColor: fill, borderColor: border }];
  const content = (
    <>
      <Icon name={icon} color={textColor} />
      <Column stretch>
        <AppText variant="label" tone={tone}>
          {text}
        </AppText>
        {actionLabel ? (
          <AppText variant="label" tone={tone} style={styles.action}>
            {actionLabel}
          </AppText>
        ) : null}
      </Column>
      {onPress && !actionLabel && !isCompact && <Icon name="chevron-right" color={textColor} />}
    </>
  );
  return onPress ? (
    <Touchable aria-live="polite" onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  action: { textDecorationLine: 'underline' },
});
