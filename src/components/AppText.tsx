import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- this is the wrapper that the rule asks for
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { TEXT_STYLES, type TextPreset } from '@/theme/textStyles';
import { useTheme } from '@/theme/useTheme';

/** Text that is already large grows less with the system's text size. */
const LARGE_FONT_SIZE = 19;
const MAX_FONT_SCALE = { large: 1.3, regular: 2 };

export type AppTextProps = TextProps & {
  preset?: TextPreset;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function AppText({
  preset = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[preset];
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALE[textStyle.fontSize >= LARGE_FONT_SIZE ? 'large' : 'regular']
      }
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
