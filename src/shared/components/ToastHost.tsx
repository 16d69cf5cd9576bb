import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import type {Theme} from '../theme/theme';
import {InverseThemeProvider} from '../theme/ThemeProvider';
import {FLOATING_SHADOW} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {Banner} from './Banner';
import {FadeInView} from './FadeInView';
import {HEADER_HEIGHT} from './ScreenHeader';
import {TOAST_TYPE, type ToastContent} from './showToast';

/** Clears the compose bar, and the tab bar with the floating button above it. */
const BOTTOM_BAR_CLEARANCE = 152;

/** The library's slide crosses the bottom buttons and takes their presses, so a toast fades in at its position. */
const NO_ANIMATION = {type: 'timing', duration: 0} as const;

const toastConfig = {
  [TOAST_TYPE]: ({isVisible, props, hide}: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastBanner {...props} onHide={hide} /> : null,
};

/** Mount once, after the navigator. It uses the opposite theme to stand out from the screen. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <InverseThemeProvider>
      {/* The library avoids the keyboard only on iOS. */}
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.aboveKeyboard}>
          <Toast
            config={toastConfig}
            animationConfig={NO_ANIMATION}
            topOffset={insets.top + HEADER_HEIGHT}
            bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
          />
        </View>
      </KeyboardAvoidingView>
    </InverseThemeProvider>
  );
}

function ToastBanner({
  text,
  tone,
  action,
  onHide,
}: ToastContent & {onHide: () => void}) {
  const styles = useStyles(createStyles);
  const hidingAction = action && {
    label: action.label,
    // Hides first, because the action may show another toast.
    onPress: () => {
      onHide();
      action.onPress();
    },
  };
  return (
    <FadeInView style={[styles.container, !action && styles.passive]}>
      <Banner
        text={text}
        tone={tone}
        action={hidingAction}
        style={styles.toast}
      />
    </FadeInView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
    aboveKeyboard: {flex: 1, pointerEvents: 'box-none'},
    container: {width: '92%', maxWidth: 480},
    toast: {
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    // Presses reach the controls below a toast that has no action.
    passive: {pointerEvents: 'none'},
  });
