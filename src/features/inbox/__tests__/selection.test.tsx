import {fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {listSummaries, listThreadIds} from '../../../../dev/testing/queries';
import {
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function selectFirstThread() {
  const app = await renderApp({
    rows: [
      buildRow({body: 'First'}),
      buildRow({body: 'Second', address: ADDRESSES.colleague}),
      buildRow({body: 'Third', address: ADDRESSES.stranger}),
    ],
  });
  const row = await screen.findByRole('button', {name: /First/});
  await performAction(() => fireEvent(row, 'longPress'));
  return app;
}

async function selectTwoThreads() {
  const app = await selectFirstThread();
  await pressControl('checkbox', /Second/);
  return app;
}

test('a long press selects the row', async () => {
  await selectFirstThread();
  expect(screen.getByRole('checkbox', {name: /First/})).toBeChecked();
});

test('the header counts the selected rows', async () => {
  await selectTwoThreads();
  expect(screen.getByRole('heading', {name: '2 selected'})).toBeOnTheScreen();
});

test.each(['Archive', 'Delete'])(
  '%s removes the selected threads',
  async name => {
    const app = await selectTwoThreads();
    await pressButton(name);
    expect(await listThreadIds(app)).toEqual([ADDRESSES.stranger]);
  },
);

test('Pin moves the selected thread to the top', async () => {
  const app = await selectFirstThread();
  await pressButton('Pin');
  expect((await listThreadIds(app))[0]).toBe(ADDRESSES.friend);
});

test('Mute applies to every selected thread', async () => {
  const app = await selectTwoThreads();
  await pressButton('More options');
  await pressControl('menuitem', 'Mute');
  const summaries = await listSummaries(app);
  expect(summaries.filter(({thread}) => thread.isMuted)).toHaveLength(2);
});

test.each([
  ['an action', () => pressButton('Pin')],
  ['deselecting the last row', () => pressControl('checkbox', /First/)],
  ['a change of tab', () => pressControl('tab', /^Safe/)],
  [
    'the back button',
    () => performAction(() => DeviceEventEmitter.emit('hardwareBackPress')),
  ],
])('selection ends after %s', async (_description, endSelection) => {
  await selectFirstThread();
  await endSelection();
  expect(screen.queryByRole('button', {name: 'Clear selection'})).toBeNull();
});

describe('a draft without a conversation', () => {
  const DRAFT_THREAD_ID = '+12025550104';

  async function selectThreadAndDraft() {
    const app = await selectFirstThread();
    await performAction(async () => {
      await app.services.drafts.saveDraft(DRAFT_THREAD_ID, 'Unsent');
      app.services.drafts.publishDrafts();
    });
    await pressControl('checkbox', /Unsent/);
    return app;
  }

  test('is deleted with the other selected rows', async () => {
    const app = await selectThreadAndDraft();
    await pressButton('Delete');
    expect(await app.services.drafts.getDraft(DRAFT_THREAD_ID)).toBe('');
  });

  test('cannot be archived', async () => {
    await selectThreadAndDraft();
    expect(screen.queryByRole('button', {name: 'Archive'})).toBeNull();
  });
});
