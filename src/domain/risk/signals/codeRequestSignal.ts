import {isStranger} from '../getSenderRole';
import {isInstruction} from '../isInstruction';
import type {MessageAnalysis} from '../messageAnalysis';
import {findPhrase} from '../phrases/findPhrases';
import type {PhraseMatch} from '../phrases/matchPhrases';
import {createPhraseFinding} from './findings';
import type {Finding, SignalContext} from './riskSignal';

const POINTS = 40;
const SENDER_PRONOUNS = new Set(['me', 'us']);

/** The message asks its reader to hand over a code. */
export function detectCodeRequest(
  analysis: MessageAnalysis,
  {isOtp}: SignalContext,
): Finding[] {
  const {phrases, tokens} = analysis;
  const requests = phrases.filter(
    ({group}) => group === 'codeRequest' || group === 'pronounRequest',
  );
  if (requests.length === 0) {
    return [];
  }
  const mentionsCode = findPhrase(analysis, 'codeMention') !== undefined;
  // Businesses send codes to be told to a courier or a cashier, but never to "me" or "us".
  const isHandover =
    findPhrase(analysis, 'courierMention') !== undefined ||
    (isOtp && !isStranger(analysis.senderRole));
  const request = requests.find(
    phrase =>
      (mentionsCode || impliesOneTimeCode(analysis, phrase)) &&
      isInstruction(tokens, phrase.start) &&
      (!isHandover || namesSender(tokens, phrase)),
  );
  return request
    ? [
        createPhraseFinding(analysis, request, {
          reason: 'code_request',
          points: POINTS,
        }),
      ]
    : [];
}

/** "Send it to me" names no code, and a contact's "send me the code" may mean the door's. */
function impliesOneTimeCode(
  {senderRole}: MessageAnalysis,
  {group}: PhraseMatch,
): boolean {
  return group === 'codeRequest' && senderRole !== 'contact';
}

function namesSender(tokens: string[], {start, end}: PhraseMatch): boolean {
  return tokens.slice(start, end).some(token => SENDER_PRONOUNS.has(token));
}
