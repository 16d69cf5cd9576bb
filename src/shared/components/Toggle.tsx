import {Pressable, StyleSheet} from 'react-native';
import {DISABLED_OPACITY, MIN_TOUCH_TARGET} from '../theme/tokens';
import {ToggleTrack} from './ToggleTrack';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A standalone switch. For a labelled row, use the `toggle` prop of `ListRow`. */
export function Toggle({
  label,
  value,
  onValueChange,
  disabled = false,
}: ToggleProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({pressed}) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      <ToggleTrack value={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.8},
  disabled: {opacity: DISABLED_OPACITY},
});
