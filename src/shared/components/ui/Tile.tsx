import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, tones, type Tone } from '../../../theme';
import { sumItems } from '../../utils/collections';
import { createTokenStyles } from '../../utils/styles';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  tone?: Tone;
  icon?: IconName;
  text?: string;
}

const AVATAR_TONES: Tone[] = ['info', 'accent', 'warning', 'success'];

/** A 40-point tinted square with an icon or a short text. */
export function Tile({ tone = 'info', icon, text }: Props): ReactElement {
  return (
    <View style={[styles.tile, fillStyles[tone]]}>
      {icon ? (
        <Icon name={icon} color={tones[tone].text} />
      ) : (
        <AppText variant="strong" tone={tone} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

/** A person's initials, in a tone that is stable for the name. */
export function Avatar({ name }: { name: string }): ReactElement {
  const hash = sumItems(Array.from(name), character => character.charCodeAt(0));
  return <Tile tone={AVATAR_TONES[hash % AVATAR_TONES.length]} text={getInitials(name)} />;
}

const fillStyles = createTokenStyles(tones, tone => ({ backgroundColor: tone.fill }));

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
