import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler} from 'react-native';

/**
 * Replaces the hardware back action with `onBack` while the screen is focused and
 * `isEnabled`. When `onBack` returns false, the press goes on to the next handler.
 */
export function useBackHandler(onBack: () => unknown, isEnabled = true): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => onBack() !== false,
      );
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}
