import {START_TIME} from '../../testing/factories';
import {generateInbox} from '../generateInbox';
import {createSampleInbox} from '../sampleInbox';

const OPTIONS = {messageCount: 10_000, threadCount: 500, now: START_TIME};

test('the sample inbox has 50 messages', () => {
  expect(createSampleInbox(START_TIME).rows).toHaveLength(50);
});

test('a generated inbox has the requested message and thread counts', () => {
  const {rows} = generateInbox(OPTIONS);

  expect(rows).toHaveLength(10_000);
  expect(new Set(rows.map(row => row.address)).size).toBe(500);
});

test("the first contact's thread holds a fifth of a generated inbox", () => {
  const {rows, contacts} = generateInbox(OPTIONS);

  const threadRows = rows.filter(
    row => row.address === contacts[0].phoneNumbers[0],
  );

  expect(threadRows.length / rows.length).toBeCloseTo(0.2, 1);
});

test('equal seeds generate equal inboxes', () => {
  expect(generateInbox({...OPTIONS, seed: 7})).toEqual(
    generateInbox({...OPTIONS, seed: 7}),
  );
});
