import type {Message} from '../../../domain/message';
import {getRowLayout} from '../getRowLayout';

const MINUTE_MS = 60_000;
const NOON = new Date(2026, 2, 12, 12).getTime();

function buildMessage(fields: Partial<Message> = {}) {
  return {
    timestamp: NOON,
    direction: 'in',
    address: '+12025550101',
    status: 'received',
    displayedCategory: 'safe',
    ...fields,
  } as Message;
}

function getRowLayouts(messages: Message[]) {
  return messages.map((message, index) =>
    getRowLayout(messages[index - 1], message, messages[index + 1]),
  );
}

test('joins safe messages ten minutes apart', () => {
  const rows = getRowLayouts([
    buildMessage(),
    buildMessage({timestamp: NOON + 10 * MINUTE_MS}),
  ]);
  expect(rows).toMatchObject([{joinsNext: true}, {joinsPrevious: true}]);
});

test.each<[string, Partial<Message>]>([
  ['is over ten minutes later', {timestamp: NOON + 11 * MINUTE_MS}],
  ['has another sender', {address: '+12025550102'}],
  ['has another category', {displayedCategory: 'review'}],
  ['is outgoing', {direction: 'out', status: 'sent'}],
])('does not join a message that %s', (_, fields) => {
  const [, row] = getRowLayouts([buildMessage(), buildMessage(fields)]);
  expect(row.joinsPrevious).toBe(false);
});

test('does not hide a failed message in a group', () => {
  const [row] = getRowLayouts([
    buildMessage({direction: 'out', status: 'failed'}),
    buildMessage({direction: 'out', status: 'sent'}),
  ]);
  expect(row.joinsNext).toBe(false);
});

test('marks the first message of each day', () => {
  const timestamps = [NOON, NOON + MINUTE_MS, NOON + 24 * 60 * MINUTE_MS];
  const rows = getRowLayouts(
    timestamps.map(timestamp => buildMessage({timestamp})),
  );
  expect(rows.map(row => row.startsDay)).toEqual([true, false, true]);
});
