import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {RecyclingList} from '../RecyclingList';

const LAYOUT_EVENT = {nativeEvent: {layout: {width: 400, height: 72}}};

function createList(names: string[]) {
  return (
    <RecyclingList
      data={names}
      keyExtractor={name => name}
      renderItem={({item}) => <Text>{item}</Text>}
    />
  );
}

/** Returns the handler that the host view of the cell with `name` has now. */
function getLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

test.each([
  ['was removed', ['Ada', 'Ben']],
  ['moved up', ['Ben', 'Cleo']],
])('accepts a late layout event of a last row that %s', (_name, names) => {
  render(createList(['Ada', 'Ben', 'Cleo']));
  const handleLayout = getLayoutHandler('Cleo');

  screen.rerender(createList(names));

  expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});
