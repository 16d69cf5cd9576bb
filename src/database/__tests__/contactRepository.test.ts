import {createTestApp} from '../../../dev/testing/createTestApp';
import {ADDRESSES, buildRow} from '../../../dev/testing/factories';
import {RULES_VERSION} from '../../domain/classifyMessageLocally';
import {saveContactChanges} from '../contactRepository';
import {createDatabase} from '../createDatabase';
import {listOutdatedMessages} from '../verdictRepository';

const {friend, colleague} = ADDRESSES;

test.each([
  ['direct threads', []],
  ['a group thread', [friend, colleague]],
])(
  "saving a contact outdates only that sender's verdicts in %s",
  async (_, participants) => {
    const app = await createTestApp({
      rows: [friend, colleague].map(address =>
        buildRow({table: 'mms', address, participants}),
      ),
    });
    await app.services.dispose();
    const database = createDatabase(app.sql);

    await saveContactChanges(
      database,
      [
        {
          contactId: '1',
          name: 'Ana',
          photoUri: null,
          normalizedAddress: friend,
        },
      ],
      [],
    );

    expect(
      await listOutdatedMessages(database, RULES_VERSION, 10),
    ).toMatchObject([{address: friend}]);
  },
);
