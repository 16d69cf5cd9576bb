import {act, fireEvent, screen} from '@testing-library/react-native';
import Archive from 'lucide-react-native/icons/archive';
import {ActionMenu} from '../ActionMenu';
import {Dialog} from '../Dialog';
import {showToast} from '../showToast';
import {ToastHost} from '../ToastHost';
import {renderComponent} from './renderComponent';

describe('Dialog', () => {
  function renderDialog() {
    const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
    renderComponent(
      <Dialog
        isVisible
        title="Delete this thread?"
        confirmLabel="Delete"
        {...handlers}
      />,
    );
    return handlers;
  }

  test('the confirm button confirms', () => {
    const {onConfirm} = renderDialog();
    fireEvent.press(screen.getByRole('button', {name: 'Delete'}));
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test('the hardware back button cancels', () => {
    const {onCancel} = renderDialog();
    fireEvent(screen.getByRole('heading'), 'requestClose');
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

test('selecting a menu action runs it and closes the menu', () => {
  const onPress = jest.fn();
  renderComponent(
    <ActionMenu actions={[{label: 'Archive', icon: Archive, onPress}]} />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'More options'}));
  fireEvent.press(screen.getByRole('menuitem', {name: 'Archive'}));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});

describe('showToast', () => {
  test('the toast is removed after durationMs', () => {
    renderComponent(<ToastHost />);
    act(() => showToast({text: 'Code copied', durationMs: 1000}));
    act(() => jest.advanceTimersByTime(999));
    expect(screen.getByText('Code copied')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Code copied')).toBeNull();
  });

  test('a toast shown by an action stays visible', () => {
    renderComponent(<ToastHost />);
    const action = {
      label: 'Undo',
      onPress: () => showToast({text: 'Restored'}),
    };
    act(() => showToast({text: 'Archived', action}));
    fireEvent.press(screen.getByRole('button', {name: 'Undo'}));
    expect(screen.getByText('Restored')).toBeOnTheScreen();
  });
});
