import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  tones,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from '../../../theme';
import { createTokenStyles } from '../../utils/styles';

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

function AppTextView({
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
        variantStyles[variant],
        tone ? toneStyles[tone] : colorStyles[color],
        align && styles[align],
        tabular && styles.tabular,
        stretch && styles.stretch,
        style,
      ]}
    />
  );
}

export const AppText = memo(AppTextView);

const variantStyles = StyleSheet.create({ ...typography });
const colorStyles = createTokenStyles(colors, color => ({ color }));
const toneStyles = createTokenStyles(tones, tone => ({ color: tone.text }));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  stretch: { flex: 1 },
});
