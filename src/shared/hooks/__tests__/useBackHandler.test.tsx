import {NavigationContainer} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {useBackHandler} from '../useBackHandler';

function renderBackHandler(isEnabled) {
  const onBack = jest.fn();
  const {unmount} = renderHook(() => useBackHandler(onBack, isEnabled), {
    wrapper: NavigationContainer,
  });
  return {onBack, unmount};
}

function pressBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

test('handles the back button while enabled', () => {
  const {onBack} = renderBackHandler(true);
  pressBack();
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('ignores the back button while disabled', () => {
  const {onBack} = renderBackHandler(false);
  pressBack();
  expect(onBack).not.toHaveBeenCalled();
});

test('ignores the back button after unmounting', () => {
  const {onBack, unmount} = renderBackHandler(true);
  unmount();
  pressBack();
  expect(onBack).not.toHaveBeenCalled();
});
