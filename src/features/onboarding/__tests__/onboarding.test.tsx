import {screen} from '@testing-library/react-native';
import {buildRow, buildRows} from '../../../../dev/testing/factories';
import {
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const BECOME_DEFAULT = 'Make Textward my SMS app';

const renderFreshInstall = options =>
  renderApp({isOnboarded: false, rows: [buildRow()], ...options});
const findImportedRow = () =>
  screen.findByRole('button', {name: /See you at lunch/});

/** Starts an import of 600 messages whose second batch never arrives. */
async function startSlowImport() {
  const app = await renderFreshInstall({rows: buildRows(600)});
  const {sms} = app.phone.adapters;
  jest
    .spyOn(sms, 'readContents')
    .mockImplementationOnce(app.phone.storeAccess.methods.readContents)
    .mockReturnValue(new Promise(() => undefined));
  await pressButton(BECOME_DEFAULT);
  return app;
}

describe('Onboarding', () => {
  test('states that warnings can be wrong', async () => {
    await renderFreshInstall();
    expect(screen.getByText(/Warnings can be wrong/)).toBeOnTheScreen();
  });

  test('explains what changes for RCS', async () => {
    await renderFreshInstall();
    await pressButton(/What changes/);
    expect(screen.getByText('RCS chats stop')).toBeOnTheScreen();
  });

  test('asks for the role before the permissions', async () => {
    const app = await renderFreshInstall();
    await pressButton(BECOME_DEFAULT);
    expect(app.phone.device.getShownPrompts()).toEqual([
      'role',
      'sms',
      'contacts',
      'notifications',
    ]);
  });

  test('opens an Inbox that says why it is empty after a refusal', async () => {
    const app = await renderFreshInstall();
    app.phone.device.setAutomaticAnswers({role: false});
    await pressButton(BECOME_DEFAULT);
    expect(
      await screen.findByText(/can show them once it’s your SMS app/),
    ).toBeOnTheScreen();
  });

  test('continues without a prompt on a device without telephony', async () => {
    await renderFreshInstall({deviceState: {isRoleAvailable: false}});
    await pressButton('Continue');
    expect(
      await screen.findByText(/needs a phone that can send/),
    ).toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('lands on the Inbox when it finishes', async () => {
    await renderFreshInstall();
    await pressButton(BECOME_DEFAULT);
    expect(await findImportedRow()).toBeOnTheScreen();
  });

  test('shows the progress count', async () => {
    await startSlowImport();
    expect(await screen.findByText('500 of 600 messages')).toBeOnTheScreen();
  });

  test('continues behind the Inbox', async () => {
    await startSlowImport();
    await pressButton('Open inbox');
    expect(await screen.findByText('500 of 600')).toBeOnTheScreen();
  });

  test('gives way to an sms: link', async () => {
    const app = await startSlowImport();
    await performAction(() => app.phone.launchApp({body: 'On my way'}));
    expect(await screen.findByDisplayValue('On my way')).toBeOnTheScreen();
  });

  test('finishes on retry after a failure', async () => {
    const app = await renderFreshInstall();
    app.phone.storeAccess.failReadsAfter(0);
    await pressButton(BECOME_DEFAULT);
    app.phone.storeAccess.restoreReads();
    await pressButton('Try again');
    expect(await findImportedRow()).toBeOnTheScreen();
  });

  test('runs when the role is granted after a refusal', async () => {
    const app = await renderFreshInstall();
    app.phone.device.setAutomaticAnswers({role: false});
    await pressButton(BECOME_DEFAULT);
    app.phone.device.setAutomaticAnswers({
      role: true,
      sms: true,
      contacts: true,
      notifications: true,
    });
    await pressButton('Become default');
    expect(await findImportedRow()).toBeOnTheScreen();
  });
});
