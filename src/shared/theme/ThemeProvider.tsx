import {createContext, useContext, useEffect, type ReactNode} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './theme';

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({preference, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  // Android's navigation bar, window background and text menus follow the app's night mode.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

/** Gives `children` the opposite of the surrounding theme. */
export function InverseThemeProvider({children}: {children: ReactNode}) {
  const {isDark} = useTheme();
  return (
    <ThemeContext value={isDark ? lightTheme : darkTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
