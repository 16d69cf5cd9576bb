import {getAddressKind} from '../../address/getAddressKind';
import {normalizeSenderId} from '../../address/normalizeSenderId';
import {BANK_NAMES} from '../brands/bankNames';
import {getSkeleton} from '../getSkeleton';
import type {MessageAnalysis} from '../messageAnalysis';
import type {Finding, SignalContext} from './riskSignal';

const POINTS = 25;
const BANK_SUFFIXES = ['', 'BK', 'BNK', 'BANK'];
const MIN_NAME_LENGTH = 3;
const MIN_EMBEDDED_NAME_LENGTH = 4;
const MAX_SENDER_ID_LENGTH = 24;

const NAME_BY_SKELETON = new Map(
  BANK_NAMES.flatMap(name => BANK_SUFFIXES.map(suffix => name + suffix)).map(
    name => [getSkeleton(name), name],
  ),
);
const SKELETON_PREFIXES = new Set(
  [...NAME_BY_SKELETON.keys()].map(skeleton =>
    skeleton.slice(0, MIN_NAME_LENGTH),
  ),
);

/** A digit, symbol or non-ASCII letter, or a lower-case L after capitals. */
const DISGUISED_CHARACTER = /[^A-Za-z ._-]|[A-Z]{2}l/;

/** An alphanumeric sender that spells a bank's name with lookalike characters. */
export function detectLookalikeSender(
  {sender}: MessageAnalysis,
  {isOtp}: SignalContext,
): Finding[] {
  return !isOtp &&
    sender &&
    getAddressKind(sender) === 'senderId' &&
    imitatesBank(sender)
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
  const names: string[] = [];
  for (let start = 0; start + MIN_NAME_LENGTH <= skeleton.length; start++) {
    if (
      !SKELETON_PREFIXES.has(skeleton.slice(start, start + MIN_NAME_LENGTH))
    ) {
      continue;
    }
    const minLength = start === 0 ? MIN_NAME_LENGTH : MIN_EMBEDDED_NAME_LENGTH;
    for (let end = start + minLength; end <= skeleton.length; end++) {
      const name = NAME_BY_SKELETON.get(skeleton.slice(start, end));
      if (name) {
        names.push(name);
      }
    }
  }
  return names;
}
