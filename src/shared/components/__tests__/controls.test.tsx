import {fireEvent, screen} from '@testing-library/react-native';
import {Button} from '../Button';
import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';
import {TextField} from '../TextField';
import {renderComponent} from './renderComponent';

test('a button reports a press without passing the event', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Send" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}), {
    nativeEvent: {},
  });
  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['disabled', 'isBusy'])(
  'a button ignores presses while %s',
  propName => {
    renderComponent(
      <Button label="Send" onPress={jest.fn()} {...{[propName]: true}} />,
    );
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  },
);

test('pressing the title of a toggle row switches it', () => {
  const onValueChange = jest.fn();
  renderComponent(
    <ListRow title="Crash reports" toggle={{value: false, onValueChange}} />,
  );
  fireEvent.press(screen.getByText('Crash reports'));
  expect(onValueChange).toHaveBeenCalledWith(true);
});

test('a row without an action is not a button', () => {
  renderComponent(<ListRow title="Version" value="1.0.0" />);
  expect(screen.queryByRole('button')).toBeNull();
});

test('the clear button empties a search field', () => {
  const onChangeText = jest.fn();
  renderComponent(
    <SearchField
      placeholder="Search"
      value="parcel"
      onChangeText={onChangeText}
    />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Clear search'}));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a text field replaces its hint with the error', () => {
  renderComponent(<TextField label="Note" hint="Optional" error="Too long" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  expect(screen.queryByText('Optional')).toBeNull();
});
