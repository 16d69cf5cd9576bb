import {fireEvent, screen} from '@testing-library/react-native';
import {BODIES, buildRow, START_TIME} from '../../../../dev/testing/factories';
import {listBodies, listThreadIds} from '../../../../dev/testing/queries';
import {
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';

const findRow = (name = /See you at lunch/) =>
  screen.findByRole('button', {name});

async function runRowAction(actionName, rowName?) {
  const row = await findRow(rowName);
  await performAction(() =>
    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}

describe('archive', () => {
  test('moves the thread to the archived list', async () => {
    await renderApp({rows: [buildRow()]});
    await runRowAction('archive');
    await screen.findByText('No messages yet');
    await pressButton('Archived, 1 conversation');
    expect(await findRow()).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    const app = await renderApp({rows: [buildRow()]});
    await runRowAction('archive');
    await pressButton('Undo');
    expect(await listThreadIds(app)).toHaveLength(1);
  });

  test('moves an archived thread back to the Inbox', async () => {
    const app = await renderApp({rows: [buildRow()]});
    await runRowAction('archive');
    await pressButton(/^Archived/);
    await runRowAction('unarchive');
    expect(await listThreadIds(app)).toHaveLength(1);
  });

  test('reports a failed write', async () => {
    const app = await renderApp({rows: [buildRow()]});
    app.sql.setBatchesFailing(true);
    await runRowAction('archive');
    expect(
      await screen.findByText(/out of storage\. Free up/),
    ).toBeOnTheScreen();
  });
});

describe('delete', () => {
  test('removes the row', async () => {
    await renderApp({rows: [buildRow()]});
    await runRowAction('delete');
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await renderApp({rows: [buildRow()]});
    await runRowAction('delete');
    await screen.findByText('No messages yet');
    await pressButton('Undo');
    expect(await findRow()).toBeOnTheScreen();
  });

  test('asks to wait while the import is incomplete', async () => {
    const app = await renderApp({rows: [buildRow()]});
    app.sql.inspect('UPDATE import_state SET is_complete = 0 RETURNING 1');
    await runRowAction('delete');
    expect(await screen.findByText(/still being imported/)).toBeOnTheScreen();
  });

  test('explains that it needs the role', async () => {
    const app = await renderApp({rows: [buildRow()]});
    await performAction(() =>
      app.phone.changeSystemSettings({isRoleHeld: false}),
    );
    await runRowAction('delete');
    expect(
      await screen.findByText(/Make Textward your SMS app/),
    ).toBeOnTheScreen();
  });
});

describe('delete of a thread with messages outside the tab', () => {
  async function requestDeletion() {
    const app = await renderApp({
      rows: [buildRow({body: BODIES.suspicious}), buildRow({date: START_TIME})],
    });
    await pressControl('tab', /^Suspicious/);
    await runRowAction('delete', /account is blocked/);
    return app;
  }

  test('states how many messages it removes', async () => {
    await requestDeletion();
    expect(
      screen.getByText(/All 2 messages will be deleted/),
    ).toBeOnTheScreen();
  });

  test('keeps the thread on Cancel', async () => {
    const app = await requestDeletion();
    await pressButton('Cancel');
    expect(await listBodies(app)).toHaveLength(2);
  });

  test('removes the whole thread on confirmation', async () => {
    const app = await requestDeletion();
    await pressButton('Delete');
    expect(await listBodies(app)).toEqual([]);
  });
});

test.each([
  ['pin', /Pinned/],
  ['mute', /Muted/],
  ['markUnread', /Unread/],
])('the %s accessibility action updates the row', async (actionName, label) => {
  await renderApp({rows: [buildRow()]});
  await runRowAction(actionName);
  expect(await findRow(label)).toBeOnTheScreen();
});

test('Mark all as read clears the unread rows', async () => {
  await renderApp({rows: [buildRow({isRead: false})]});
  await pressButton('More options');
  await pressControl('menuitem', 'Mark all as read');
  expect(await findRow(/0101, Safe/)).toBeOnTheScreen();
});

test('a failed send shows in the row', async () => {
  await renderApp({rows: [buildRow({box: 'failed'})]});
  expect(await findRow(/Not sent/)).toBeOnTheScreen();
});

test('a thread with only sent messages does not offer Mark as unread', async () => {
  await renderApp({rows: [buildRow({box: 'sent'})]});
  const {accessibilityActions} = (await findRow()).props;
  expect(accessibilityActions.map(action => action.name)).toEqual([
    'longpress',
    'pin',
    'mute',
    'archive',
    'delete',
  ]);
});

test('a reply to a scam keeps the warning in the row', async () => {
  await renderApp({
    rows: [
      buildRow({body: BODIES.suspicious}),
      buildRow({box: 'sent', body: 'Stop', date: START_TIME}),
    ],
  });
  expect(await findRow(/Suspicious, You: Stop/)).toBeOnTheScreen();
});
