import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { colors, sizes } from '../../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: 'iconSmall' | 'icon' | 'iconLarge' | 'iconIllustration';
  color?: string;
}

function IconView({ name, size = 'icon', color = colors.textSecondary }: Props): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={sizes[size]} color={color} />;
}

/** Icons are decorative: the control that holds one carries the label. */
export const Icon = memo(IconView);
