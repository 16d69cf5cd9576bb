import type {TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const radii = {sm: 8, md: 12, lg: 16, xl: 20, pill: 999} as const;

export const fontWeights = {
  regular: '400',
  medium: '500',
  bold: '700',
  heavy: '800',
} as const;

export const typography = {
  code: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: fontWeights.heavy,
    fontVariant: ['tabular-nums'],
    letterSpacing: 2,
  },
  display: {fontSize: 28, lineHeight: 34, fontWeight: fontWeights.heavy},
  headline: {fontSize: 22, lineHeight: 28, fontWeight: fontWeights.heavy},
  title: {fontSize: 18, lineHeight: 24, fontWeight: fontWeights.bold},
  subtitle: {fontSize: 16, lineHeight: 22, fontWeight: fontWeights.medium},
  body: {fontSize: 16, lineHeight: 22, fontWeight: fontWeights.regular},
  bodySmall: {fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular},
  label: {fontSize: 14, lineHeight: 20, fontWeight: fontWeights.bold},
  detail: {fontSize: 13, lineHeight: 18, fontWeight: fontWeights.regular},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: fontWeights.regular},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: fontWeights.heavy,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The highest font scale of text that is already large or has only one line to fit in. */
export const LIMITED_FONT_SCALE = 1.4;

export const MIN_TOUCH_TARGET = 48;
export const DISABLED_OPACITY = 0.45;

/** Critically damped, so controls settle without overshoot. */
export const SPRING_CONFIG = {duration: 200, dampingRatio: 1};

/** Only for elements that float above content: toasts, menus and the compose button. */
export const FLOATING_SHADOW = '0px 4px 16px rgba(0, 0, 0, 0.22)';
