import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackHandler} from '../hooks/useBackHandler';
import type {Theme} from '../theme/theme';
import {MIN_TOUCH_TARGET, radii, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';

interface SheetProps {
  /** Called after a swipe, a backdrop press or the back button has closed the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Opens when mounted and covers its parent, so render it as the root of a
 * transparent modal route or as the last sibling of a `Screen`.
 */
export function Sheet({onClose, children}: SheetProps) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const sheetRef = useRef<BottomSheet>(null);
  useBackHandler(() => sheetRef.current?.close());

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      // The defaults merge the whole content into one "slider" for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + MIN_TOUCH_TARGET}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}>
      <BottomSheetScrollView>
        <View
          style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    backdrop: {backgroundColor: colors.scrim},
    background: {
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  });
