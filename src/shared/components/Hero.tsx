import {useId, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../theme/ThemeProvider';
import {radii, spacing} from '../theme/tokens';
import {Card} from './Card';

interface HeroProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Hero({children, style}: HeroProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Card style={[styles.hero, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.otpContainer} />
              <Stop offset="1" stopColor={colors.surface} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {padding: spacing.xl, borderRadius: radii.xl, overflow: 'hidden'},
});
