import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { useFocusedFieldRef } from './FieldScrollView';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row equally with its siblings. */
  stretch?: boolean;
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  stretch,
  isFocused = false,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactElement {
  const ref = useFocusedFieldRef(isFocused, error);
  return (
    <View ref={ref} collapsable={false} style={[styles.field, stretch && styles.stretch]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? <FieldError text={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ text }: { text: string }): ReactElement {
  return (
    <AppText role="alert" variant="caption" color="danger">
      {text}
    </AppText>
  );
}

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress(): void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  function openPicker(): void {
    // A sheet does not avoid a keyboard that was open before it appeared.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        onPress={openPicker}
        style={[fieldStyles.box, fieldStyles.picker, !!field.error && fieldStyles.invalid]}
      >
        <AppText color={text ? 'text' : 'textSecondary'} numberOfLines={2} stretch>
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  stretch: { flex: 1, minWidth: 0 },
});

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  picker: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});
