import {BackHandler} from 'react-native';
import {navigationRef} from '../../../src/navigation/navigationRef';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Newest first, the order in which Android calls them. */
let listeners: BackListener[] = [];

/** Implements `BackHandler`, which react-native-web leaves empty. */
export function installBackHandler(): void {
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };
}

/** Offers a back press to the open modal, the listeners, then the navigator. Returns whether one handled it. */
export function dispatchBackPress(): boolean {
  if (document.querySelector('[aria-modal="true"][role="dialog"]')) {
    // react-native-web calls a modal's `onRequestClose` on Escape.
    document.dispatchEvent(new KeyboardEvent('keyup', {key: 'Escape'}));
    return true;
  }
  const event = {type: 'hardwareBackPress', timeStamp: performance.now()};
  if (listeners.some(listener => listener(event))) {
    return true;
  }
  const canGoBack = navigationRef.isReady() && navigationRef.canGoBack();
  if (canGoBack) {
    navigationRef.goBack();
  }
  return canGoBack;
}
