import {deleteThread, receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {listSummaries} from '../../../../dev/testing/queries';

const {friend} = ADDRESSES;
const DRAFT = 'Running late';

async function createAppWithDraft(rows = [buildRow()]) {
  const app = await createTestApp({rows});
  await app.services.drafts.saveDraft(friend, DRAFT);
  return app;
}

test('a draft survives process death', async () => {
  const app = await createAppWithDraft();
  await app.relaunch();
  expect(await app.services.drafts.getDraft(friend)).toBe(DRAFT);
});

test('a draft to a new recipient is listed', async () => {
  const app = await createAppWithDraft([]);
  expect(await app.services.drafts.listDraftOnlyThreads()).toMatchObject([
    {id: friend, draft: DRAFT},
  ]);
});

test('a draft to a new recipient joins the thread that a text starts', async () => {
  const app = await createAppWithDraft([]);
  await receiveText(app);
  expect(await listSummaries(app)).toMatchObject([{thread: {draft: DRAFT}}]);
});

test('a blank draft leaves no trace of a new recipient', async () => {
  const app = await createAppWithDraft([]);
  await app.services.drafts.saveDraft(friend, ' \n');
  expect(await app.services.threads.getThread(friend)).toBeNull();
});

test('a draft is cleared when the process died while sending it', async () => {
  const app = await createAppWithDraft();
  app.phone.detachApp();
  await app.phone.adapters.sms.sendMessage({
    address: friend,
    body: DRAFT,
    subscriptionId: -1,
  });
  await app.relaunch();
  expect(await app.services.drafts.getDraft(friend)).toBe('');
});

test('a draft outlasts the sending of a different text', async () => {
  const app = await createAppWithDraft();
  await app.services.sending.sendMessage({address: friend, body: 'Yes'});
  expect(await app.services.drafts.getDraft(friend)).toBe(DRAFT);
});

test('a draft is kept when the same words were sent earlier', async () => {
  const app = await createAppWithDraft([buildRow({box: 'sent', body: DRAFT})]);
  await app.services.sending.sendMessage({address: friend, body: 'Yes'});
  expect(await app.services.drafts.getDraft(friend)).toBe(DRAFT);
});

test('deleting a thread deletes its draft', async () => {
  const app = await createAppWithDraft();
  await deleteThread(app);
  expect(await app.services.drafts.getDraft(friend)).toBe('');
});

test('undoing the deletion restores the draft', async () => {
  const app = await createAppWithDraft();
  await app.services.deletion.undoDeletion(await deleteThread(app));
  expect(await app.services.drafts.getDraft(friend)).toBe(DRAFT);
});
