import fc from 'fast-check';
import type {StoreTable} from '../../../src/native/NativeTextwardSms';
import type {SendOutcome} from '../../fakes/sender';
import {ADDRESSES, MINUTE_MS} from '../factories';
import type {CallOrder} from './callScheduler';

export interface IncomingText {
  table: StoreTable;
  address: string;
  kind: 'safe' | 'otp' | 'suspicious';
}

/** An `index` selects among the existing messages or rows, modulo their number. */
export type UserAction =
  | {type: 'send'; address: string; outcome: SendOutcome}
  | {type: 'retrySend' | 'deleteMessage'; index: number}
  | {type: 'override'; index: number; category: 'safe' | 'suspicious' | null}
  | {type: 'deleteThread' | 'markRead' | 'archive'; address: string}
  | {type: 'undoDeletion'};

export type PhoneEvent =
  | {type: 'receive' | 'insertExternally'; texts: IncomingText[]}
  | {type: 'deleteExternally'; index: number}
  | {type: 'advanceTime'; durationMs: number}
  | {type: 'relaunch'; hasUi: boolean}
  | {type: 'setInsertFailing'; isFailing: boolean}
  | {type: 'renumber' | 'emptyStore' | 'loseRole' | 'regainRole'}
  | {type: 'resume' | 'setClockBack' | 'failCall'};

/** After its input, a step resumes `resumeCount` paused calls. The rest overlap with the next step. */
export interface Step {
  input: {action: UserAction} | {event: PhoneEvent};
  resumeCount: number;
  order: CallOrder;
}

export const SCENARIO_ADDRESSES = [ADDRESSES.friend, ADDRESSES.colleague];

/** Exceeds the calls of any step, so the app becomes idle unless it loops. */
export const ALL_CALLS = 20_000;

const address = fc.constantFrom(...SCENARIO_ADDRESSES);
const index = fc.nat(7);

// So few values make identical texts common. The texts of one step share a millisecond.
const texts = fc.array(
  fc.record({
    table: fc.constantFrom('sms', 'sms', 'mms'),
    address,
    kind: fc.constantFrom('safe', 'otp', 'suspicious'),
  }),
  {minLength: 1, maxLength: 3},
);

const userAction: fc.Arbitrary<UserAction> = fc.oneof(
  fc.record({
    type: fc.constant('send'),
    address,
    outcome: fc.constantFrom('sent', 'failed', 'held'),
  }),
  fc.record({type: fc.constantFrom('retrySend', 'deleteMessage'), index}),
  fc.record({
    type: fc.constant('override'),
    index,
    category: fc.constantFrom('safe', 'suspicious', null),
  }),
  fc.record({
    type: fc.constantFrom('deleteThread', 'markRead', 'archive'),
    address,
  }),
  // Listed twice, so that deletions are more frequent.
  fc.record({type: fc.constantFrom('deleteMessage'), index}),
  fc.record({type: fc.constant('undoDeletion')}),
);

const phoneEvent: fc.Arbitrary<PhoneEvent> = fc.oneof(
  {weight: 4, arbitrary: fc.record({type: fc.constant('receive'), texts})},
  {weight: 3, arbitrary: fc.record({type: fc.constant('failCall')})},
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'resume',
        'renumber',
        'emptyStore',
        'loseRole',
        'regainRole',
        'regainRole',
        'setClockBack',
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('advanceTime'),
      durationMs: fc.constantFrom(1, 1000, 9000, 6 * MINUTE_MS),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({type: fc.constant('relaunch'), hasUi: fc.boolean()}),
  },
  fc.record({type: fc.constant('insertExternally'), texts}),
  fc.record({type: fc.constant('deleteExternally'), index}),
  fc.record({type: fc.constant('setInsertFailing'), isFailing: fc.boolean()}),
);

const step: fc.Arbitrary<Step> = fc.record({
  input: fc.oneof(
    {weight: 2, arbitrary: fc.record({action: userAction})},
    {weight: 3, arbitrary: fc.record({event: phoneEvent})},
  ),
  resumeCount: fc.oneof(fc.constant(ALL_CALLS), fc.nat(12), fc.nat(60)),
  order: fc.constantFrom('oldestFirst', 'newestFirst'),
});

export const scenarioArbitrary = fc.array(step, {maxLength: 40, size: 'max'});
