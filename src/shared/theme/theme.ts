import type {Category} from '../../domain/verdict';
import {darkPalette, lightPalette, type Palette, type Tint} from './palette';

/** Every category is also a tone. */
export type Tone = Category | 'primary' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  tones: Record<Tone, Tint>;
}

function createTheme(colors: Palette, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    tones: {
      primary: {color: colors.primary, container: colors.otpContainer},
      otp: {color: colors.otp, container: colors.otpContainer},
      safe: {color: colors.safe, container: colors.safeContainer},
      review: {color: colors.review, container: colors.reviewContainer},
      suspicious: {
        color: colors.suspicious,
        container: colors.suspiciousContainer,
      },
      neutral: {
        color: colors.textSecondary,
        container: colors.neutralContainer,
      },
    },
  };
}

export const lightTheme = createTheme(lightPalette, false);
export const darkTheme = createTheme(darkPalette, true);
