import {screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {
  ADDRESSES,
  buildRows,
  START_TIME,
} from '../../../../dev/testing/factories';
import {performAction, renderApp} from '../../../../dev/testing/renderApp';
import {openConversation} from '../../conversation/__tests__/openConversation';

const NEW_BODY = 'Just arrived';

/**
 * Receives a text from `ADDRESSES.friend`, and returns those of `texts` that rendered
 * again. React gives an element a new props object each time that it renders.
 */
async function listRerenderedTexts(app, texts: string[]) {
  const getProps = text => screen.getByText(text).props;
  await screen.findByText(texts[0]);
  const previousProps = texts.map(getProps);
  await performAction(() => receiveText(app, {body: NEW_BODY}));
  await screen.findByText(NEW_BODY);
  return texts.filter((text, index) => getProps(text) !== previousProps[index]);
}

test('a new message renders only its own row of the Inbox', async () => {
  const addresses = [ADDRESSES.friend, ADDRESSES.colleague, ADDRESSES.bank];
  const app = await renderApp({
    rows: buildRows(3, index => ({address: addresses[index]})),
  });
  const names = ['(202) 555-0101', '(202) 555-0102', ADDRESSES.bank];
  expect(await listRerenderedTexts(app, names)).toEqual(['(202) 555-0101']);
});

describe('in a conversation', () => {
  const bodies = ['Message 0', 'Message 1', 'Message 2'];

  test('a new message renders no earlier bubble', async () => {
    const app = await openConversation({rows: buildRows(3)});
    expect(await listRerenderedTexts(app, bodies)).toEqual([]);
  });

  test('a new message that extends a group renders only the bubble that it joins', async () => {
    const app = await openConversation({
      rows: buildRows(3, index => ({date: START_TIME - 10 + index})),
    });
    expect(await listRerenderedTexts(app, bodies)).toEqual(['Message 2']);
  });
});
