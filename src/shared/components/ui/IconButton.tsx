import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  tinted: { fill: colors.brandTint, icon: colors.brandDark },
  neutral: { fill: tones.neutral.fill, icon: tones.neutral.text },
  plain: { fill: colors.transparent, icon: colors.text },
  onBrand: { fill: colors.onBrandButton, icon: colors.onBrand },
  plainOnBrand: { fill: colors.transparent, icon: colors.onBrand },
};

interface Props {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  onPress(): void;
}

/** A 40-point tile inside a 48-point touch target. */
export function IconButton({
  icon,
  label,
  variant = 'tinted',
  disabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.tile, { backgroundColor: VARIANTS[variant].fill }]}>
        <Icon name={icon} color={VARIANTS[variant].icon} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
