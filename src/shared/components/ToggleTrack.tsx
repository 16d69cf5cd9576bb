import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import type {Theme} from '../theme/theme';
import {radii, SPRING_CONFIG} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_ON_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Draws a switch. The parent control supplies the role and handles presses. */
export function ToggleTrack({value}: {value: boolean}) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withSpring(value ? THUMB_ON_OFFSET : 0, SPRING_CONFIG)},
    ],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    trackOn: {backgroundColor: colors.safe},
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.toggleThumb,
    },
  });
