import type { ReactNode } from 'react';
import { MISSING_VALUE } from '@/locales/formatText';
import { TEXT_STYLES, type TextPreset } from '@/theme/textStyles';
import { AppText, type AppTextProps } from './AppText';

const UNIT_PRESETS = {
  figureClock: 'figureMedium',
  figureHero: 'figure',
  figureLarge: 'figureSmall',
  figureMedium: 'figureMicro',
  figure: 'figureMicro',
  figureSmall: 'figureMicro',
} as const satisfies Partial<Record<TextPreset, TextPreset>>;

export type FigureProps = Omit<AppTextProps, 'preset' | 'children'> & {
  /** Null shows a dash without the unit. */
  value: string | null;
  unit?: string;
  preset?: keyof typeof UNIT_PRESETS;
};

/** Splits a formatted quantity such as "1.5 MB" into the props of a `Figure`. */
export function splitQuantity(text: string): Pick<FigureProps, 'value' | 'unit'> {
  const [value, unit] = text.split(/\s/);
  return { value, unit };
}

export function Figure({ value, unit, preset = 'figure', ...textProps }: FigureProps): ReactNode {
  // Android applies a nested text's line height to the whole line.
  const unitStyle = { lineHeight: TEXT_STYLES[preset].lineHeight };
  const unitColor = textProps.color === 'onAccent' ? 'onAccent' : 'textMuted';
  return (
    <AppText preset={preset} numberOfLines={1} {...textProps}>
      {value ?? MISSING_VALUE}
      {value !== null && unit ? (
        <AppText preset={UNIT_PRESETS[preset]} color={unitColor} style={unitStyle}>
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}
