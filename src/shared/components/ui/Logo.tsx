import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, sizes } from '../../../theme';

/** A window pane crossed by the Z-shaped stroke of a squeegee. Mirrors src/assets/logo.svg. */
export function Logo({ size = sizes.logo }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={colors.brand} />
      <Rect
        x={21}
        y={21}
        width={54}
        height={54}
        rx={9}
        fill={colors.brandDark}
        stroke={colors.brandLight}
        strokeWidth={3}
      />
      <Path
        d="M35 36h26L35 60h26"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M74 10q2 10 12 12-10 2-12 12-2-10-12-12 10-2 12-12z" fill={colors.onBrand} />
    </Svg>
  );
}
