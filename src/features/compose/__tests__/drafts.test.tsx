import {screen} from '@testing-library/react-native';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {
  mountApp,
  navigateTo,
  performAction,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {
  openConversation,
  pressControl,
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

  it('shows in the thread row after leaving', async () => {
    await typeReply();
    await pressControl('Back');
    expect(
      await screen.findByRole('button', {name: DRAFT_ROW}),
    ).toBeOnTheScreen();
  });

  it('is restored after process death', async () => {
    await relaunchApp(await typeReply());
    await pressControl(DRAFT_ROW);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(DRAFT);
  });

  it('is no draft once sent', async () => {
    const app = await typeReply();
    await pressControl('Send');
    expect(await app.services.drafts.getDraft(friend)).toBe('');
  });

  it('asks before leaving when it cannot be saved', async () => {
    const app = await openConversation({rows: [buildRow()]});
    app.sql.setBatchesFailing(true);
    await typeText('Message', DRAFT);
    await pressControl('Back');
    expect(screen.getByText('Discard this message?')).toBeOnTheScreen();
  });

  it('leaves the open conversation when Compose sends it', async () => {
    await typeReply();
    await navigateTo('Compose', {recipient: friend});
    await pressControl('Send');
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

  it('is restored after process death', async () => {
    await relaunchApp(await typeNewMessage());
    await pressControl(DRAFT_ROW);
    expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
  });

  it('is no draft once sent', async () => {
    const app = await typeNewMessage();
    await pressControl('Send');
    expect(await app.services.drafts.getDraft(friend)).toBe('');
  });

  it('can be discarded from the Inbox', async () => {
    const app = await typeNewMessage();
    await pressControl('Back');
    await pressControl(/^Discard draft/);
    expect(await app.services.drafts.getDraft(friend)).toBe('');
  });

  it('follows a draft that the recipient already has', async () => {
    await forwardToRecipientWithDraft();
    expect(screen.getByLabelText('Message').props.value).toBe(
      `${DRAFT}\nForwarded`,
    );
  });

  it('restores that draft when the recipient changes', async () => {
    const app = await forwardToRecipientWithDraft();
    await pressControl('Change recipient');
    expect(await app.services.drafts.getDraft(friend)).toBe(DRAFT);
  });

  it('does not carry that draft to the next recipient', async () => {
    await forwardToRecipientWithDraft();
    await pressControl('Change recipient');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Forwarded');
  });
});
