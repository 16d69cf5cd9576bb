import {fireEvent, screen} from '@testing-library/react-native';
import {buildRows} from '../../../../dev/testing/factories';
import {countMessageRows} from '../../../../dev/testing/queries';
import {
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function renderPrivacyScreen() {
  const app = await renderApp({rows: buildRows(3)});
  await pressButton('Settings');
  await pressButton(/^Data and privacy/);
  return app;
}

describe('Export', () => {
  /** Starts an export that stops at its first write, until the returned function is called. */
  async function startHeldExport(app) {
    let releaseWrite;
    jest
      .spyOn(app.phone.adapters.files, 'appendText')
      .mockReturnValueOnce(new Promise(resolve => (releaseWrite = resolve)));
    await pressButton(/^Export/);
    return releaseWrite;
  }

  test('opens the share sheet with the file', async () => {
    const app = await renderPrivacyScreen();
    await pressButton('Export, 3 messages as a JSON file');
    expect(app.phone.files.getSharedPaths()).toEqual([
      expect.stringMatching(/^exports\/textward-2026-03-1\d\.json$/),
    ]);
  });

  test('shows its progress', async () => {
    await startHeldExport(await renderPrivacyScreen());
    expect(screen.getByText('0 of 3 messages')).toBeOnTheScreen();
  });

  test('shares nothing after Cancel', async () => {
    const app = await renderPrivacyScreen();
    const releaseWrite = await startHeldExport(app);
    await pressButton('Cancel');
    await performAction(releaseWrite);
    expect(app.phone.files.getSharedPaths()).toEqual([]);
    expect(screen.queryByText('Preparing your export')).toBeNull();
  });

  test('explains a full disk, and works on retry', async () => {
    const app = await renderPrivacyScreen();
    app.phone.setDiskFull(true);
    await pressButton(/^Export/);
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    app.phone.setDiskFull(false);
    await pressButton('Try again');
    expect(app.phone.files.getSharedPaths()).toHaveLength(1);
  });
});

describe('Delete all local data', () => {
  async function typeConfirmation(text) {
    const app = await renderPrivacyScreen();
    await pressButton(/^Delete all local data/);
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
    return app;
  }

  test.each(['', 'DELET', 'delete it'])('is disabled for %j', async text => {
    await typeConfirmation(text);
    expect(
      screen.getByRole('button', {name: 'Delete everything'}),
    ).toBeDisabled();
  });

  test.each(['DELETE', ' delete ', 'De lete'])(
    'returns to Onboarding for %j',
    async text => {
      const app = await typeConfirmation(text);
      await pressButton('Delete everything');
      expect(await screen.findByText(/Codes in one tap/)).toBeOnTheScreen();
      expect(countMessageRows(app)).toBe(0);
    },
  );

  test('reports a failure, and finishes on retry', async () => {
    const app = await typeConfirmation('DELETE');
    jest
      .spyOn(app.phone.adapters.files, 'clearCache')
      .mockRejectedValueOnce(new Error('EBUSY'));
    await pressButton('Delete everything');
    expect(screen.getByText('Some data is still here')).toBeOnTheScreen();
    await pressButton('Try again');
    expect(await screen.findByText(/Codes in one tap/)).toBeOnTheScreen();
  });
});
