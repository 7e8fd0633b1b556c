import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, spacing, typography } from '../../../theme';
import { AppText } from './AppText';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  amount: { inputMode: 'decimal' },
  password: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface InputProps extends Omit<TextInputProps, 'onChange' | 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  value: string;
  onChange(text: string): void;
}

interface InputBoxProps extends InputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocusChange?(isFocused: boolean): void;
}

function InputBox({
  isInvalid,
  leading,
  trailing,
  onChange,
  onFocusChange,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onChangeText={onChange}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

interface TextFieldProps extends FieldProps, InputProps {
  /** Selects the keyboard and the capitalization. */
  kind?: keyof typeof KIND_PROPS;
}

export function TextField({
  label,
  hint,
  error,
  stretch,
  kind = 'text',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} stretch={stretch} isFocused={isFocused}>
      <InputBox
        aria-label={label}
        {...KIND_PROPS[kind]}
        {...inputProps}
        secureTextEntry={kind === 'password' && !isRevealed}
        isInvalid={!!error}
        onFocusChange={setIsFocused}
        leading={kind === 'amount' && <AppText color="textSecondary">€</AppText>}
        trailing={
          kind === 'password' && (
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
    </Field>
  );
}

export function SearchField(props: InputProps & { placeholder: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={200}
      {...props}
      leading={<Icon name="magnify" />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clear')}
            onPress={() => props.onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  leading: { paddingLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    // With the box's border this is one touch target.
    minHeight: sizes.touchTarget - 2,
    paddingHorizontal: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.multilineInput,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
