import {useEffect, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import {spacing, SPRING_CONFIG} from '../theme/tokens';

const SLIDE_DISTANCE = spacing.md;

interface FadeInViewProps {
  children: ReactNode;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and slides in on mount. Do not use it in recycled list rows. */
export function FadeInView({children, delayMs = 0, style}: FadeInViewProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [delayMs, progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * SLIDE_DISTANCE}],
  }));
  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
