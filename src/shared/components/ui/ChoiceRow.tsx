import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface LabelProps {
  label: string;
  hint?: string;
}

interface ChoiceRowProps extends LabelProps {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

function RowLabel({ label, hint, trailing }: LabelProps & { trailing?: ReactNode }): ReactElement {
  return (
    <RowText trailing={trailing}>
      <AppText variant={hint ? 'action' : 'body'}>{label}</AppText>
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </RowText>
  );
}

export function ChoiceRow({
  role,
  label,
  hint,
  isChecked,
  trailing,
  disabled,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? 1 : 0]}
        color={isChecked ? colors.brand : colors.textSecondary}
      />
      <RowLabel label={label} hint={hint} trailing={trailing} />
    </Touchable>
  );
}

interface SwitchRowProps extends LabelProps {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  hint,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <RowLabel label={label} hint={hint} />
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.inputBorder }}
        thumbColor={colors.card}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
