import {StyleSheet} from 'react-native';
import {groupCode, spellCode} from '../format/code';
import {typography} from '../theme/tokens';
import {AppText, type AppTextProps} from './AppText';

interface CodeTextProps extends Pick<
  AppTextProps,
  'tone' | 'style' | 'allowFontScaling'
> {
  code: string;
  size?: 'large' | 'small';
}

export function CodeText({
  code,
  size = 'large',
  style,
  ...textProps
}: CodeTextProps) {
  return (
    <AppText
      variant="code"
      {...textProps}
      aria-label={spellCode(code)}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.code, size === 'small' && typography.headline, style]}>
      {groupCode(code)}
    </AppText>
  );
}

const styles = StyleSheet.create({code: {flexShrink: 1}});
