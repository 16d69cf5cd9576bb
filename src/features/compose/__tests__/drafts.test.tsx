import {screen} from '@testing-library/react-native';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {
  mountApp,
  navigateTo,
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {
  openConversation,
  typeText,
} from '../../conversation/__tests__/openConversation';

const {friend} = ADDRESSES;
const DRAFT = 'Running late';
const DRAFT_ROW = /Draft: Running late/;

async function relaunchApp(app) {
  await app.relaunch();
  screen.unmount();
  await mountApp(app);
}

describe('a reply', () => {
  async function typeReply() {
    const app = await openConversation({rows: [buildRow()]});
    await typeText('Message', DRAFT);
    return app;
  }

  test('shows in the thread row after leaving', async () => {
    await typeReply();
    await pressButton('Back');
    expect(
      await screen.findByRole('button', {name: DRAFT_ROW}),
    ).toBeOnTheScreen();
  });

  test('is restored after process death', async () => {
    await relaunchApp(await typeReply());
    await pressButton(DRAFT_ROW);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(DRAFT);
  });

  test('is no draft once sent', async () => {
    const app = await typeReply();
    await pressButton('Send');
    expect(await app.services.drafts.getDraft(friend)).toBe('');
  });

  test('asks before leaving when it cannot be saved', async () => {
    const app = await openConversation({rows: [buildRow()]});
    app.sql.setBatchesFailing(true);
    await typeText('Message', DRAFT);
    await pressButton('Back');
    expect(screen.getByText('Discard this message?')).toBeOnTheScreen();
  });

  test('leaves the open conversation when Compose sends it', async () => {
    await typeReply();
    await navigateTo('Compose', {recipient: friend});
    await pressButton('Send');
    await screen.findByText('Sending…');
    const inputs = screen.getAllByLabelText('Message', {
      includeHiddenElements: true,
    });
    expect(inputs.map(input => input.props.value)).toEqual(['']);
  });
});

describe('a new message', () => {
  async function typeNewMessage() {
    const app = await renderApp();
    await navigateTo('Compose');
    await typeText('To', '(202) 555-0101');
    await typeText('Message', DRAFT);
    return app;
  }

  async function forwardToRecipientWithDraft() {
    const app = await renderApp({rows: [buildRow()]});
    await performAction(() => app.services.drafts.saveDraft(friend, DRAFT));
    await navigateTo('Compose', {recipient: friend, body: 'Forwarded'});
    return app;
  }

  test('is restored after process death', async () => {
    await relaunchApp(await typeNewMessage());
    await pressButton(DRAFT_ROW);
    expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
  });

  test('is no draft once sent', async () => {
    const app = await typeNewMessage();
    await pressButton('Send');
    expect(await app.services.drafts.getDraft(friend)).toBe('');
  });

  test('can be discarded from the Inbox', async () => {
    const app = await typeNewMessage();
    await pressButton('Back');
    await pressButton(/^Discard draft/);
    expect(await app.services.drafts.getDraft(friend)).toBe('');
  });

  test('follows a draft that the recipient already has', async () => {
    await forwardToRecipientWithDraft();
    expect(screen.getByLabelText('Message').props.value).toBe(
      `${DRAFT}\nForwarded`,
    );
  });

  test('restores that draft when the recipient changes', async () => {
    const app = await forwardToRecipientWithDraft();
    await pressButton('Change recipient');
    expect(await app.services.drafts.getDraft(friend)).toBe(DRAFT);
  });

  test('does not carry that draft to the next recipient', async () => {
    await forwardToRecipientWithDraft();
    await pressButton('Change recipient');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Forwarded');
  });
});
