import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { colors, sizes } from '../../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: 'iconSmall' | 'icon' | 'iconLarge' | 'iconIllustration';
  color?: string;
}

/** Icons are decorative: the control that holds one carries the label. */
export function Icon({ name, size = 'icon', color = colors.textSecondary }: Props): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={sizes[size]} color={color} />;
}
