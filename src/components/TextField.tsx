import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/textStyles';
import { createStylesHook } from '@/theme/useTheme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldMessage } from './FieldMessage';

const KEYBOARD_TYPES = {
  text: 'default',
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The decimal pad has no colon.
  clock: 'numbers-and-punctuation',
} as const;

export type TextFieldProps = Omit<AppTextInputProps, 'style' | 'preset'> & {
  keypad?: keyof typeof KEYBOARD_TYPES;
  /** A unit, shown after the value. */
  suffix?: string;
  hint?: string;
  error?: string;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  keypad = 'text',
  suffix,
  hint,
  error,
  isLabelHidden,
  isDisabled,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isNumeric = keypad !== 'text';
  return (
    <View style={[styles.field, isDisabled && styles.disabled, style]}>
      {!isLabelHidden && (
        <AppText preset="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error ? styles.invalid : null]}>
        <AppTextInput
          label={label}
          accessibilityHint={error ?? hint}
          preset={isNumeric ? 'figureInput' : 'input'}
          keyboardType={KEYBOARD_TYPES[keypad]}
          autoCorrect={!isNumeric}
          selectTextOnFocus={isNumeric}
          editable={!isDisabled}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {suffix ? (
          <AppText preset="figureSmall" color="textMuted">
            {suffix}
          </AppText>
        ) : null}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  field: { gap: 6 },
  disabled: { opacity: 0.4 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: scheme === 'dark' ? colors.inset : colors.surface,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  multiline: {
    lineHeight: TEXT_STYLES.body.lineHeight,
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: SPACE.md,
    textAlignVertical: 'top',
  },
}));
