import assert from 'node:assert/strict';
import type {Message} from '../../../src/domain/message';
import {INBOX_TABS, type InboxTab} from '../../../src/domain/thread';
import {MessagingError} from '../../../src/services/messaging/MessagingError';
import {countMessageRows, listMessages, listSummaries} from '../queries';
import {InjectedError} from './callScheduler';
import {getMessageKey, getRowKey, type ContentKey, type Model} from './model';
import {SCENARIO_ADDRESSES} from './scenario';
import type {Simulation} from './simulation';

type FinalState = Simulation & {messages: Message[]};

function assertSameLines(actual: string[], expected: string[]): void {
  assert.equal(actual.sort().join('\n'), expected.sort().join('\n'));
}

function countKey(keys: Iterable<ContentKey>, key: ContentKey): number {
  return [...keys].filter(other => other === key).length;
}

function countDeletions(model: Model, key: ContentKey) {
  const intents = [...model.deletions.values()].filter(
    intent => intent.key === key,
  );
  const external = countKey(model.externallyDeletedKeys, key);
  const certain = intents.filter(({value}) => value === 'deleted').length;
  const possible = intents.filter(({value}) => value !== 'restored').length;
  // The user and another app may have deleted the same row or two identical ones.
  return {min: Math.max(external, certain), max: external + possible};
}

function wasNeverDeleted(model: Model, key: ContentKey): boolean {
  return countDeletions(model, key).max === 0;
}

function checkDatabaseMatchesStore({app, messages}: FinalState): void {
  const stored = messages.map(message => {
    const {systemId, status, read} = message;
    const box = status === 'received' ? 'inbox' : status;
    return `${getMessageKey(message)} ${systemId} ${box} ${read}`;
  });
  const expected = app.phone.store
    .getRows()
    .map(row => `${getRowKey(row)} ${row.id} ${row.box} ${row.isRead}`);
  assertSameLines(stored, expected);
  assert.equal(countMessageRows(app), messages.length, 'A hidden row remains');
}

function checkOnlyDeletedMessagesAreMissing({app, model}: FinalState): void {
  const sentKeys = new Map(
    app.phone.sender
      .getTransmissions()
      .reverse()
      .map(sent => [sent.body, getRowKey({...sent, table: 'sms'})]),
  );
  const insertedKeys = [...model.insertedKeys, ...sentKeys.values()];
  const storeKeys = app.phone.store.getRows().map(getRowKey);
  for (const key of new Set([...insertedKeys, ...storeKeys])) {
    const missingCount = countKey(insertedKeys, key) - countKey(storeKeys, key);
    const {min, max} = countDeletions(model, key);
    assert(missingCount <= max, `Lost: ${key}`);
    assert(missingCount >= min, `Duplicated or not deleted: ${key}`);
  }
}

function checkTransmissionsWereRequested({app, model}: FinalState): void {
  const bodies = app.phone.sender.getTransmissions().map(({body}) => body);
  for (const [body, {isConfirmed, retryCount}] of model.sends) {
    const sendCount = countKey(bodies, body);
    assert(sendCount <= 1 + retryCount, `Sent twice: ${body}`);
    assert(sendCount >= Number(isConfirmed), `Never sent: ${body}`);
  }
}

function checkOverridesAreKept({messages, model}: FinalState): void {
  for (const [id, {key, value}] of model.overrides) {
    if (value !== 'uncertain' && wasNeverDeleted(model, key)) {
      const message = messages.find(other => other.id === id);
      assert.equal(message?.userOverride, value, `Override lost: ${key}`);
    }
  }
}

function checkReadStates({messages, model}: FinalState): void {
  const readMessages = messages.filter(message => message.read);
  const readKeys = readMessages.map(getMessageKey);
  for (const key of model.readKeys.values()) {
    assert(
      !wasNeverDeleted(model, key) || readKeys.includes(key),
      `Unread again: ${key}`,
    );
  }
  for (const message of readMessages) {
    assert(
      message.direction === 'out' ||
        model.openedThreadIds.has(message.threadId),
      `Read without being opened: ${getMessageKey(message)}`,
    );
  }
}

/** A text that the user has read, marked or deleted needs no notification. */
function checkTextsWereAnnounced({app, messages, model, posts}: FinalState) {
  const seenKeys = [
    ...messages.filter(message => message.read).map(getMessageKey),
    ...[...model.overrides.values()].map(intent => intent.key),
    ...[...model.deletions.values()].map(intent => intent.key),
    ...model.externallyDeletedKeys,
  ];
  for (const {
    key,
    threadId,
    channel,
    earlierPostCount,
  } of model.announcements) {
    const isAnnounced = posts
      .slice(earlierPostCount)
      .some(post => post.threadId === threadId && post.channel === channel);
    assert(isAnnounced || seenKeys.includes(key), `Not announced: ${key}`);
  }
  assert.equal(
    app.phone.journal.getDeliveries().length,
    0,
    'A delivery remains',
  );
  assert.equal(app.phone.shade.getFallbacks().length, 0, 'A fallback remains');
}

/** `threadMessages` is oldest first. */
function findTabMessage(threadMessages: Message[], tab: InboxTab) {
  const incoming = threadMessages.filter(({direction}) => direction === 'in');
  return tab === 'all' || (tab === 'safe' && incoming.length === 0)
    ? threadMessages.at(-1)
    : incoming.filter(message => message.displayedCategory === tab).at(-1);
}

async function checkSummaries({app, messages}: FinalState): Promise<void> {
  const threads = await app.services.threads.getThreads(SCENARIO_ADDRESSES);
  for (const folder of ['inbox', 'archived'] as const) {
    const counts = await app.services.threads.countThreads(folder);
    for (const tab of INBOX_TABS) {
      const expected = threads
        .filter(thread => thread.archived === (folder === 'archived'))
        .flatMap(({id}) => {
          const threadMessages = messages.filter(
            message => message.threadId === id,
          );
          const unreadCount = threadMessages.filter(
            message => !message.read,
          ).length;
          const message = findTabMessage(threadMessages, tab);
          return message ? `${id} ${message.id} ${unreadCount}` : [];
        });
      const listed = (await listSummaries(app, tab, folder)).map(
        ({thread, message}) =>
          `${thread.id} ${message.id} ${thread.unreadCount}`,
      );
      assertSameLines(listed, expected);
      assert.equal(counts[tab], expected.length, `Count of ${folder} ${tab}`);
    }
  }
}

/** A draft stays when the clock was set back before its send, because the sent text then seems older. */
async function checkSentDraftsAreCleared({app, messages, model}: FinalState) {
  for (const threadId of SCENARIO_ADDRESSES) {
    const draft = await app.services.drafts.getDraft(threadId);
    const savedAt = model.sends.get(draft)?.savedAt ?? Infinity;
    const isSent = messages.some(
      ({body, timestamp}) => body === draft && timestamp >= savedAt,
    );
    assert(!isSent, `Sent but still a draft: ${draft}`);
  }
}

function checkNoUnexpectedErrors({app}: FinalState): void {
  for (const {error} of app.phone.logger.getErrors()) {
    const isExpected =
      error instanceof InjectedError ||
      error instanceof MessagingError ||
      String(error).includes('The insert of the outbox row failed');
    assert(isExpected, `Unexpected error: ${String(error)}`);
  }
}

/** Throws at the first invariant that the recovered app violates. */
export async function checkInvariants(simulation: Simulation): Promise<void> {
  const threads = await Promise.all(
    SCENARIO_ADDRESSES.map(id => listMessages(simulation.app, id)),
  );
  const state = {...simulation, messages: threads.flat()};
  checkNoUnexpectedErrors(state);
  checkOnlyDeletedMessagesAreMissing(state);
  checkDatabaseMatchesStore(state);
  checkTransmissionsWereRequested(state);
  checkOverridesAreKept(state);
  checkReadStates(state);
  checkTextsWereAnnounced(state);
  await checkSummaries(state);
  await checkSentDraftsAreCleared(state);
}
