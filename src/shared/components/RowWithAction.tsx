import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View, type PressableProps} from 'react-native';
import type {Theme} from '../theme/theme';
import {spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';

interface RowWithActionProps extends Omit<
  PressableProps,
  'children' | 'style'
> {
  avatar: ReactNode;
  /** The lines of text. */
  children: ReactNode;
  /** A button beside the pressable part, since controls are never nested. */
  action: ReactNode;
  /** Puts `action` below the text. */
  isStacked?: boolean;
  isSelected?: boolean;
}

export function RowWithAction({
  avatar,
  children,
  action,
  isStacked = false,
  isSelected = false,
  ...pressableProps
}: RowWithActionProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.row,
        isStacked && styles.stacked,
        isSelected && styles.selected,
      ]}>
      <Pressable
        {...pressableProps}
        style={({pressed}) => [
          styles.content,
          isStacked && styles.fullWidth,
          pressed && styles.pressed,
        ]}>
        {avatar}
        <View style={styles.lines}>{children}</View>
      </Pressable>
      {action}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs},
    stacked: {flexWrap: 'wrap', justifyContent: 'flex-end'},
    selected: {backgroundColor: colors.otpContainer},
    content: {
      flexGrow: 1,
      flexBasis: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingStart: spacing.lg,
      paddingVertical: spacing.md,
    },
    fullWidth: {flexBasis: '100%'},
    pressed: {backgroundColor: colors.pressed},
    lines: {flex: 1, gap: spacing.xs},
  });
