import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { useIsOpenDetail } from '../../navigation/openDetail';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the item can be pressed. */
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
  const content = (
    <>
      {leading}
      <RowText trailing={trailing}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </RowText>
      {onPress && trailing === undefined && <Icon name="chevron-right" />}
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

/** A label with its value, for detail screens. A value that does not fit moves below the label. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={[styles.row, styles.detailRow]}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText align="right" selectable style={styles.detailValue}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  openRow: { backgroundColor: colors.selectedRow },
  detailRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  detailValue: { flexGrow: 1, flexShrink: 1 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
