import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { sizes, spacing } from '../../../theme';

interface Props {
  icon: ComponentProps<typeof Icon>['name'];
  text: string;
  opensOtherApp?: boolean;
  onPress(): void;
}

/** A compact row that opens another screen or app. */
export function NavigationRow({ icon, text, opensOtherApp, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={text} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} />
      <AppText color={opensOtherApp ? 'brand' : 'text'} stretch>
        {text}
      </AppText>
      {!opensOtherApp && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
