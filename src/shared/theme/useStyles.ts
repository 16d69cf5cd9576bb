import type {Theme} from './theme';
import {useTheme} from './ThemeProvider';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const stylesByTheme = new Map<Theme, WeakMap<StyleFactory<object>, object>>();

function getStyles<Styles extends object>(
  theme: Theme,
  createStyles: StyleFactory<Styles>,
): Styles {
  let stylesByFactory = stylesByTheme.get(theme);
  if (!stylesByFactory) {
    stylesByFactory = new WeakMap();
    stylesByTheme.set(theme, stylesByFactory);
  }
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(theme));
  }
  return stylesByFactory.get(createStyles) as Styles;
}

/**
 * Runs a module-level `createStyles` once per theme, so all instances of a
 * component share one stylesheet.
 */
export function useStyles<Styles extends object>(
  createStyles: StyleFactory<Styles>,
): Styles {
  return getStyles(useTheme(), createStyles);
}
