import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../shared/theme/ThemeProvider';

/** Gives the navigators the app's colours, which show behind screens during a transition. */
export function useNavigationTheme(): Theme {
  const {isDark, colors} = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.suspicious,
      },
    }),
    [isDark, colors],
  );
}
