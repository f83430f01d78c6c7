import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useDatabase } from '@/store/databaseStore';
import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from './colors';

type Theme = { scheme: 'dark' | 'light'; colors: ColorTokens };

const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };
const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS };

const ThemeContext = createContext(DARK_THEME);

type ThemeProviderProps = {
  /** Overrides the setting, for content that is printed. */
  fixedScheme?: Theme['scheme'];
  children: ReactNode;
};

export function ThemeProvider({ fixedScheme, children }: ThemeProviderProps): ReactNode {
  const setting = useDatabase((database) => database.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = fixedScheme ?? (setting === 'system' ? systemScheme : setting);
  return (
    <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Gives its children the opposite theme, so that they stand out from everything around them. */
export function InvertedTheme({ children }: { children: ReactNode }): ReactNode {
  const invertedTheme = useTheme().scheme === 'dark' ? LIGHT_THEME : DARK_THEME;
  return <ThemeContext value={invertedTheme}>{children}</ThemeContext>;
}

/** Call at module level. The returned hook gives the style sheet of the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(DARK_THEME)),
    light: StyleSheet.create(createStyles(LIGHT_THEME)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
