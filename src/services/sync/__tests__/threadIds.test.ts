import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {listSummaries, listThreadIds} from '../../../../dev/testing/queries';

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
