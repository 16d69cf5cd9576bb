import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackHandler} from '../hooks/useBackHandler';
import type {Theme} from '../theme/theme';
import {MIN_TOUCH_TARGET, radii, spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';

/** The root of a transparent modal route. It opens when mounted, and removes the route once closed. */
export function Sheet({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const sheetRef = useRef<BottomSheet>(null);
  const isClosingRef = useRef(false);

  /** With `target`, the action pops this route even when it is covered, and nothing when it is gone. */
  function removeRoute(): void {
    navigation.dispatch({
      ...StackActions.pop(),
      target: navigation.getState()?.key,
    });
  }

  // A press while the sheet is closing is meant for the screen below.
  useBackHandler(() => {
    if (isClosingRef.current) {
      removeRoute();
      return false;
    }
    isClosingRef.current = true;
    sheetRef.current?.close();
    return true;
  });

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
      onAnimate={(_fromIndex, toIndex) => {
        isClosingRef.current = toIndex === -1;
      }}
      onClose={removeRoute}>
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
