import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { useIsOpenDetail } from '../../navigation/openDetail';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the item can be pressed. Wraps below the text if it leaves that too narrow. */
  trailing?: ReactNode;
  /** The id or route name that onPress opens. The item is marked while that is open beside the list. */
  detailKey?: string;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListItem({
  title,
  subtitle,
  leading,
  trailing,
  detailKey,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const isOpen = useIsOpenDetail(detailKey);
  const text = (
    <View style={styles.text}>
      <AppText variant="strong" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
  const content = trailing ? (
    <>
      {leading}
      <View style={styles.wrappingRow}>
        {text}
        {trailing}
      </View>
    </>
  ) : (
    <>
      {leading}
      {text}
      {onPress && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.row, isOpen && styles.openRow]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ActionRowProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A row that performs an action, such as "Add order". */
export function ActionRow({
  icon,
  label,
  isDestructive,
  disabled,
  onPress,
}: ActionRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'brand';
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={colors[color]} />
      <AppText variant="action" color={color} stretch>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A label with its value, for detail screens. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText align="right" stretch selectable>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.listTextMinWidth },
  wrappingRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  openRow: { backgroundColor: colors.selectedRow },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
