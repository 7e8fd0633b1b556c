import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerProps } from '../src/services/device';
import { colors, radius, sizes, spacing, typography } from '../src/theme';

const inputStyle: CSSProperties = {
  height: sizes.touchTarget,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.control,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  color: colors.text,
};

export function BrowserDatePicker({
  value,
  label,
  language,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      lang={language}
      min="1970-01-01"
      max="2200-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={inputStyle}
    />
  );
}
