import {fireEvent, screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {buildRow} from '../../../../dev/testing/factories';
import {performAction, pressButton} from '../../../../dev/testing/renderApp';
import {renderObservedApp} from '../../common/__tests__/renderObservedApp';

const NEW_BODY = 'Make it a late lunch';

/** Opens a search result and receives a matching text. Returns the SQL that ran for that text. */
async function receiveTextOverSearch(): Promise<string[]> {
  const onQuery = jest.fn();
  const app = await renderObservedApp({rows: [buildRow()]}, onQuery);
  await performAction(() =>
    fireEvent.changeText(screen.getByRole('searchbox'), 'lunch'),
  );
  await screen.findByText('Messages');
  await pressButton(/See you at lunch/);
  onQuery.mockClear();
  await performAction(() => receiveText(app, {body: NEW_BODY}));
  await screen.findByText(NEW_BODY);
  return onQuery.mock.calls.flat();
}

test('a search does not run again while a conversation covers it', async () => {
  const statements = await receiveTextOverSearch();
  expect(statements.filter(sql => sql.includes('instr('))).toEqual([]);
});

test('a search shows new matches once it is uncovered', async () => {
  await receiveTextOverSearch();
  await pressButton('Back');
  expect(
    await screen.findByRole('button', {name: /late lunch/}),
  ).toBeOnTheScreen();
});
