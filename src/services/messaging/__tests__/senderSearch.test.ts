import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  buildContact,
  buildRow,
} from '../../../../dev/testing/factories';

const {friend, colleague, bank} = ADDRESSES;

async function searchThreadIds({services}, query) {
  const results = await services.search.searchThreads(query);
  return results.map(({thread}) => thread.id);
}

function createApp() {
  return createTestApp({
    rows: [friend, colleague, bank].map(address => buildRow({address})),
    contacts: [buildContact('Zoë Martín', '(202) 555-0101')],
  });
}

test.each([
  'zoe',
  'MARTIN zo',
  '(202) 555-0101',
  '+1 202 555 0101',
  '555.0101',
  '0101',
  '٢٠٢٥٥٥٠١٠١',
])('%s finds the contact', async query => {
  expect(await searchThreadIds(await createApp(), query)).toEqual([friend]);
});

test('a sender ID matches in any case', async () => {
  expect(await searchThreadIds(await createApp(), 'orla')).toEqual([bank]);
});

test('the leading zeros of a short fragment must match', async () => {
  expect(await searchThreadIds(await createApp(), '0012')).toEqual([]);
});

test('a national number with a trunk prefix finds its thread', async () => {
  const address = '+447700900123';
  const app = await createTestApp({
    rows: [buildRow({address})],
    deviceState: {regionCode: 'GB'},
  });

  expect(await searchThreadIds(app, '07700 900123')).toEqual([address]);
});

test('a group is found by the name of a member', async () => {
  const app = await createTestApp({
    rows: [
      buildRow({
        table: 'mms',
        address: colleague,
        participants: [friend, colleague],
      }),
    ],
    contacts: [buildContact('Ana')],
  });

  expect(await searchThreadIds(app, 'ana')).toEqual([`${friend},${colleague}`]);
});

test('finds a recipient among contacts who have no thread', async () => {
  const app = await createTestApp({
    contacts: [buildContact('Ana'), buildContact('Ben', colleague)],
  });

  expect(await app.services.search.searchContacts('be')).toMatchObject([
    {name: 'Ben', normalizedAddress: colleague},
  ]);
});
