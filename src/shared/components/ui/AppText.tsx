import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  tones,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from '../../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes the text colour of a tone instead of color. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, so that amounts line up. */
  tabular?: boolean;
  /** Takes the remaining width of a row. */
  stretch?: boolean;
}

const MAX_FONT_SCALE = 1.6;

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  tabular,
  stretch,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        tabular && styles.tabular,
        stretch && styles.stretch,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  stretch: { flex: 1 },
});
