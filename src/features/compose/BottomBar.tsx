import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

/** A `Screen` footer. Its colour extends into the bottom inset without adding height above the keyboard. */
export function BottomBar({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      {children}
      <View
        style={[
          styles.insetFill,
          {height: insets.bottom, bottom: -insets.bottom},
        ]}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    insetFill: {
      position: 'absolute',
      start: 0,
      end: 0,
      backgroundColor: colors.surface,
    },
  });
