import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SIZE } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';

export type AppTextInputProps = TextInputProps & {
  /** Read by screen readers only. */
  label: string;
  preset?: 'input' | 'figureInput';
  ref?: Ref<TextInput>;
};

/** A themed text input without a frame. */
export function AppTextInput({
  label,
  preset = 'input',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.textPrimary}
      maxFontSizeMultiplier={2}
      style={[styles.input, TEXT_STYLES[preset], { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
