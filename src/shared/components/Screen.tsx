import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView, type Edge} from 'react-native-safe-area-context';
import type {Theme} from '../theme/theme';
import {spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Puts `children` in a padded scroll view. Leave it off when they hold a list. */
  isScrollable?: boolean;
  /** The safe-area edges to inset; all by default. Omit `bottom` above a tab bar. */
  edges?: readonly Edge[];
  /** When false, the keyboard covers the content instead of shrinking it. */
  isKeyboardAvoiding?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  edges,
  isKeyboardAvoiding = true,
}: ScreenProps) {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isKeyboardAvoiding}
        style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    scrollContent: {
      flexGrow: 1,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
  });
