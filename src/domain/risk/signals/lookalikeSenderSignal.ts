import {getAddressKind} from '../../address/getAddressKind';
import {normalizeSenderId} from '../../address/normalizeSenderId';
import {memoize} from '../../memoize';
import {BANK_NAMES} from '../brands/bankNames';
import {getSkeleton} from '../getSkeleton';
import type {MessageAnalysis} from '../messageAnalysis';
import type {Finding, SignalContext} from './riskSignal';

const POINTS = 25;
const BANK_SUFFIXES = ['', 'BK', 'BNK', 'BANK'];
const MIN_NAME_LENGTH = 3;
const MIN_EMBEDDED_NAME_LENGTH = 4;
const MAX_SENDER_ID_LENGTH = 24;

// Built on first use: codes, and messages from numbers, do not need it.
let nameBySkeleton: Map<string, string> | undefined;

/** A digit, symbol or non-ASCII letter, or a lower-case L after capitals. */
const DISGUISED_CHARACTER = /[^A-Za-z ._-]|[A-Z]{2}l/;

const isLookalikeSender = memoize(
  sender => getAddressKind(sender) === 'senderId' && imitatesBank(sender),
);

/** An alphanumeric sender that spells a bank's name with lookalike characters. */
export function detectLookalikeSender(
  {sender}: MessageAnalysis,
  {isOtp}: SignalContext,
): Finding[] {
  return !isOtp && sender && isLookalikeSender(sender)
    ? [{reason: 'lookalike_sender', points: POINTS, evidence: sender}]
    : [];
}

function imitatesBank(sender: string): boolean {
  const senderId = normalizeSenderId(
    sender.slice(0, MAX_SENDER_ID_LENGTH),
  ).replace(/[ ._-]/g, '');
  return findBankNames(getSkeleton(senderId)).some(
    name =>
      !senderId.includes(name) &&
      // An unrelated name can differ from a short one by L for I alone: SBL is not SBI.
      (name.length > MIN_EMBEDDED_NAME_LENGTH ||
        DISGUISED_CHARACTER.test(sender)),
  );
}

/** A three-letter name counts only at the start, because it occurs by chance inside others. */
function findBankNames(skeleton: string): string[] {
  nameBySkeleton ??= new Map(
    BANK_NAMES.flatMap(name => BANK_SUFFIXES.map(suffix => name + suffix)).map(
      name => [getSkeleton(name), name],
    ),
  );
  const names: string[] = [];
  for (let start = 0; start + MIN_NAME_LENGTH <= skeleton.length; start++) {
    const minLength = start === 0 ? MIN_NAME_LENGTH : MIN_EMBEDDED_NAME_LENGTH;
    for (let end = start + minLength; end <= skeleton.length; end++) {
      const name = nameBySkeleton.get(skeleton.slice(start, end));
      if (name) {
        names.push(name);
      }
    }
  }
  return names;
}
