import {Text, type TextProps, type TextStyle} from 'react-native';
import type {Tone} from '../theme/theme';
import {useTheme} from '../theme/ThemeProvider';
import {
  fontWeights,
  LIMITED_FONT_SCALE,
  typography,
  type TextVariant,
} from '../theme/tokens';

const LARGE_VARIANTS: readonly TextVariant[] = ['code', 'display', 'headline'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Omit for primary text; `neutral` is secondary text. */
  tone?: Tone;
  weight?: keyof typeof fontWeights;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  tone,
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const {colors, tones} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : undefined
      }
      {...textProps}
      style={[
        typography[variant],
        {color: tone ? tones[tone].color : colors.textPrimary},
        weight && {fontWeight: fontWeights[weight]},
        align && {textAlign: align},
        style,
      ]}
    />
  );
}
