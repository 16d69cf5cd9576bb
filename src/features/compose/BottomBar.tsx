import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

/** The `edges` of a `Screen` whose footer is a `BottomBar`, which insets the bottom itself. */
export const SCREEN_EDGES_ABOVE_BAR = ['top', 'left', 'right'] as const;

export function BottomBar({children}: {children: ReactNode}) {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      {children}
    </SafeAreaView>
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
  });
