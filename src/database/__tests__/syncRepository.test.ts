import fc from 'fast-check';
import {createSqliteDriver} from '../../../dev/testing/sqliteDriver';
import {createDatabase, type Database} from '../createDatabase';
import {countMessages, getMessage} from '../messageRepository';
import {saveBatch, type NewMessage} from '../syncRepository';
import {buildSummaryStatements} from '../threadSummaries';

const THREAD_IDS = ['A', 'B'];

function buildMessage({
  threadId = 'A',
  timestamp = 0,
  direction = 'in',
  category = 'safe',
}): NewMessage {
  return {
    state: {
      systemId: 1,
      status: 'received',
      isDelivered: false,
      isRead: true,
      isDownloadPending: false,
    },
    verdict: {
      category: direction === 'in' ? category : 'safe',
      riskScore: 0,
      reasons: [],
      riskyLinks: [],
      otpCode: null,
      otpExpirySeconds: null,
    },
    rulesVersion: 1,
    threadId,
    participants: [],
    isMms: false,
    timestamp,
    direction,
    address: threadId,
    normalizedAddress: threadId,
    attachmentCount: 0,
    subscriptionId: 1,
    body: 'Hello',
  };
}

function listSummaries(database: Database) {
  return database.query('SELECT * FROM thread_summaries');
}

test('batches in any order leave the summaries that a full rebuild gives', async () => {
  const batchArbitrary = fc.array(
    fc.record({
      threadId: fc.constantFrom(...THREAD_IDS),
      timestamp: fc.integer({min: 0, max: 5}),
      direction: fc.constantFrom('in', 'out'),
      category: fc.constantFrom('safe', 'otp', 'review', 'suspicious'),
    }),
    {maxLength: 3},
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(batchArbitrary, {maxLength: 5}),
      async batches => {
        const database = createDatabase(createSqliteDriver());
        for (const batch of batches) {
          batch.sort((first, second) => first.timestamp - second.timestamp);
          await saveBatch(database, batch.map(buildMessage), []);
        }
        const summaries = await listSummaries(database);

        await database.write(buildSummaryStatements(THREAD_IDS));

        expect(summaries).toEqual(await listSummaries(database));
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test.each(['{"a": 1}', '123', 'null', 'a\\u0041 "b"\n\0c'])(
  'the body %j is read back as the same text',
  async body => {
    const database = createDatabase(createSqliteDriver());

    await saveBatch(database, [{...buildMessage({}), body}], []);

    expect(await getMessage(database, '1')).toMatchObject({body});
  },
);

test('saves a batch that has more parameters than one statement allows', async () => {
  const database = createDatabase(createSqliteDriver());
  const messages = Array.from({length: 2001}, () => buildMessage({}));

  await saveBatch(database, messages, []);

  expect(await countMessages(database)).toBe(2001);
});

test('saves no message of a batch in which one violates a constraint', async () => {
  const database = createDatabase(createSqliteDriver());
  const messages = [buildMessage({}), buildMessage({category: null})];

  await expect(saveBatch(database, messages, [])).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
  });

  expect(await countMessages(database)).toBe(0);
});
