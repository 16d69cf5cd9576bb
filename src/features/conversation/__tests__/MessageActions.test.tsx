import {screen} from '@testing-library/react-native';
import {
  BODIES,
  buildRow,
  HOUR_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listBodies} from '../../../../dev/testing/queries';
import {pressButton} from '../../../../dev/testing/renderApp';
import {openConversation} from './openConversation';

async function pressMessageAction(name: string) {
  const app = await openConversation({
    rows: [
      buildRow({box: 'sent', body: 'Lunch?', date: START_TIME - 2 * HOUR_MS}),
      buildRow(),
    ],
  });
  await pressButton(/^Safe, .*Show details$/);
  await pressButton(name);
  return app;
}

test('copies the text', async () => {
  const app = await pressMessageAction('Copy text');
  expect(app.phone.clipboard.getText()).toBe(BODIES.safe);
});

test('forwards the text in a new message', async () => {
  await pressMessageAction('Forward');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    BODIES.safe,
  );
});

test('deletes only that message', async () => {
  const app = await pressMessageAction('Delete');
  expect(await listBodies(app)).toEqual(['Lunch?']);
});

test('restores the message on Undo', async () => {
  const app = await pressMessageAction('Delete');
  await pressButton('Undo');
  expect(await listBodies(app)).toEqual(['Lunch?', BODIES.safe]);
});
