import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
} from '../../../../dev/testing/factories';
import {
  listBodies,
  listMessages,
  listSummaries,
  listThreadIds,
} from '../../../../dev/testing/queries';

describe('threads', () => {
  test.each([
    ['two spellings of a number', '(202) 555-0101', '+12025550101'],
    ['two routes of a sender ID', 'AX-HDFCBK', 'VM-HDFCBK-S'],
  ])('%s share a thread', async (_, first, second) => {
    const app = await createTestApp({
      rows: [buildRow({address: first}), buildRow({address: second})],
    });

    expect(await listThreadIds(app)).toHaveLength(1);
  });

  test('a lookalike sender ID has its own thread', async () => {
    const app = await createTestApp({
      rows: [buildRow({address: 'AX-HDFCBK'}), buildRow({address: 'HDFC8K'})],
    });

    expect(await listThreadIds(app)).toHaveLength(2);
  });

  test('a group MMS is keyed by its participants in any order and spelling', async () => {
    const {friend, colleague} = ADDRESSES;
    const app = await createTestApp({
      rows: [
        buildRow({
          table: 'mms',
          address: friend,
          participants: [friend, colleague],
        }),
        buildRow({
          table: 'mms',
          address: colleague,
          participants: ['202-555-0102', friend],
        }),
      ],
    });

    expect(await listSummaries(app)).toMatchObject([
      {thread: {participants: [friend, colleague]}},
    ]);
  });
});

describe('unusual content', () => {
  test('a null body is stored as empty', async () => {
    const app = await createTestApp();

    await receiveText(app, {body: null});

    expect(await listBodies(app)).toEqual(['']);
  });

  test('a null address is stored in the unknown sender thread', async () => {
    const app = await createTestApp();

    await receiveText(app, {address: null});

    expect(await listBodies(app, '')).toEqual([BODIES.safe]);
  });

  test.each([
    ['10,000 characters', 'long text '.repeat(1000)],
    ['SQL syntax', `'); DROP TABLE messages; -- "100%" ?`],
    ['text around a NUL character', 'Before\0after'],
    ['emoji and right-to-left text', '👩‍👩‍👧 مرحبا'],
  ])('a body of %s is stored unchanged', async (_, body) => {
    const app = await createTestApp();

    await receiveText(app, {body});

    expect(await listBodies(app)).toEqual([body]);
  });

  test.each([
    ['high', 'a\ud83db'],
    ['low', 'a\ude00b'],
  ])('an unpaired %s surrogate is stored as U+FFFD', async (_, body) => {
    const app = await createTestApp({rows: [buildRow({body})]});

    expect(await listBodies(app)).toEqual(['a\ufffdb']);
  });

  test.each([
    ['an unpaired surrogate', 'Cut off \ud83d'],
    ['a NUL character', 'Before\0after'],
  ])(
    'a body with %s keeps its identity after a renumbering',
    async (_, body) => {
      const app = await createTestApp({rows: buildRows(2, () => ({body}))});
      const [{id}] = await listMessages(app);

      app.phone.store.renumberRows();
      await app.waitUntilIdle();

      expect(await listMessages(app)).toMatchObject([{id}, {}]);
    },
  );
});

describe('classification', () => {
  test.each(Object.entries(BODIES))(
    'sorts a message into %s',
    async (category, body) => {
      const app = await createTestApp({rows: [buildRow({body})]});

      expect(await listMessages(app)).toMatchObject([{category}]);
    },
  );

  test('does not score an outgoing message', async () => {
    const app = await createTestApp({
      rows: [buildRow({body: BODIES.suspicious, box: 'sent'})],
    });

    expect(await listMessages(app)).toMatchObject([
      {category: 'safe', riskScore: 0},
    ]);
  });

  test('classifies the text of an MMS', async () => {
    const app = await createTestApp({
      rows: [
        buildRow({table: 'mms', body: BODIES.suspicious, attachmentCount: 1}),
      ],
    });

    expect(await listMessages(app)).toMatchObject([
      {category: 'suspicious', isMms: true, attachmentCount: 1},
    ]);
  });

  test('recomputes a verdict of an earlier rules version', async () => {
    const app = await createTestApp({
      rows: [buildRow({body: BODIES.suspicious})],
    });
    app.sql.inspect(`UPDATE messages SET rules_version = 0, category = 'safe'`);

    await app.relaunch();

    expect(await listMessages(app)).toMatchObject([{category: 'suspicious'}]);
  });

  test('a recomputed verdict does not replace an override', async () => {
    const app = await createTestApp({
      rows: [buildRow({body: BODIES.suspicious})],
    });
    const [message] = await listMessages(app);
    await app.services.messages.setOverride(message, 'safe');
    app.sql.inspect('UPDATE messages SET rules_version = 0');

    await app.relaunch();

    expect(await listMessages(app)).toMatchObject([
      {displayedCategory: 'safe', categorySource: 'user'},
    ]);
  });
});
