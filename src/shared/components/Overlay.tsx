import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SafeAreaView} from 'react-native-safe-area-context';

interface OverlayProps {
  isVisible: boolean;
  /** Read by screen readers. */
  label: string;
  /** Called by the hardware back button and by a press outside `children`. */
  onClose: () => void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The full-screen modal layer of dialogs and menus. */
export function Overlay({
  isVisible,
  label,
  onClose,
  children,
  style,
}: OverlayProps) {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}>
      <SafeAreaView style={[styles.layer, style]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({layer: {flex: 1}});
