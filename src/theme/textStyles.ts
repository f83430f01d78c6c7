import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, so no style sets `fontWeight`. */
export const FONT_FAMILY = {
  title: 'Oswald_600SemiBold',
  text: 'Archivo_400Regular',
  textStrong: 'Archivo_600SemiBold',
  figure: 'IBMPlexMono_500Medium',
} as const;

/** The advance width of every character of the figure font, relative to the font size. */
export const FIGURE_WIDTH_EM = 0.6;

const { title, text, textStrong, figure } = FONT_FAMILY;

/** Oswald needs a line height of at least 1.3 times its size, or umlauts are clipped. */
export const TEXT_STYLES = {
  display: { fontFamily: title, fontSize: 50, lineHeight: 66 },
  featured: { fontFamily: title, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: title, fontSize: 22, lineHeight: 30 },
  header: { fontFamily: title, fontSize: 19, lineHeight: 26, letterSpacing: 0.3 },
  buttonLarge: { fontFamily: textStrong, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: textStrong, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: text, fontSize: 16 },
  body: { fontFamily: text, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: textStrong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: text, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: textStrong, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: textStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: text, fontSize: 11, lineHeight: 15 },
  microStrong: { fontFamily: textStrong, fontSize: 11, lineHeight: 15 },
  figureClock: { fontFamily: figure, fontSize: 68, lineHeight: 80 },
  figureHero: { fontFamily: figure, fontSize: 44, lineHeight: 54 },
  figureLarge: { fontFamily: figure, fontSize: 28, lineHeight: 36 },
  figureMedium: { fontFamily: figure, fontSize: 19, lineHeight: 26 },
  figureInput: { fontFamily: figure, fontSize: 17 },
  figure: { fontFamily: figure, fontSize: 15, lineHeight: 22 },
  figureSmall: { fontFamily: figure, fontSize: 13, lineHeight: 18 },
  figureMicro: { fontFamily: figure, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof TEXT_STYLES;
