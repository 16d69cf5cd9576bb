import {
  extractFeatures,
  getFeatureValue,
  isPhraseGroupFeature,
} from '../../functions/src/classifier/wording/extractFeatures';
import type {
  WordingModel,
  WordingModels,
} from '../../functions/src/classifier/wording/wordingModel';
import {extractOtpCode} from '../../src/domain/otp/extractOtpCode';
import {maskCodes} from '../../src/domain/redaction/maskCodes';
import {analyzeMessage} from '../../src/domain/risk/analyzeMessage';
import {isStranger} from '../../src/domain/risk/getSenderRole';
import {fitLogisticRegression, type Example} from './fitLogisticRegression';
import {
  getMessageClass,
  toClassificationInput,
  type MessageClass,
  type ScamRow,
} from './labelledRows';

interface TrainingMessage {
  features: string[];
  messageClass: MessageClass;
  /** Sent from a phone number or e-mail address, or a friend's link. */
  isFromStranger: boolean;
  hasLink: boolean;
}

type Target = Pick<Example, 'isPositive' | 'importance'>;

/** Genuine service messages are scarce in public data, and are the ones that scams imitate. */
const GENERAL_TARGETS: Record<MessageClass, Target> = {
  scam: {isPositive: true, importance: 1},
  promo: {isPositive: false, importance: 0.7},
  service: {isPositive: false, importance: 4},
  personal: {isPositive: false, importance: 0.5},
};
/** Scams that ask for money or a call, with no link, are scarce too. */
const LINKLESS_SCAM_TARGET: Target = {isPositive: true, importance: 8};

/** What other senders' wording means from a stranger: a company's advertising is then a weak sign of a scam. */
const STRANGER_TARGETS: Record<MessageClass, Target> = {
  scam: {isPositive: true, importance: 1},
  promo: {isPositive: true, importance: 0.3},
  service: {isPositive: false, importance: 0.2},
  personal: {isPositive: false, importance: 1},
};
const STRANGER_SCAM_TARGET: Target = {isPositive: true, importance: 2};
const GENUINE_STRANGER_TARGET: Target = {isPositive: false, importance: 8};

/** A rarer feature is noise, or a name from a single message. */
const MIN_MESSAGE_COUNT = 3;
const PHRASE_GROUP_L2_PENALTY = 0.04;
/** The penalty of a word feature whose inverse document frequency is 1. */
const WORD_L2_PENALTY = 2.5;
const MIN_WEIGHT = 0.05;
const WEIGHT_DECIMAL_COUNT = 2;

/** Trains on the text of `rows` as the server receives it. Senders and links are not features. */
export function trainWordingModels(rows: ScamRow[]): WordingModels {
  const messages = removeDuplicates(rows.map(toTrainingMessage));
  return {
    general: trainModel(messages, getGeneralTarget),
    stranger: trainModel(messages, getStrangerTarget),
  };
}

function getGeneralTarget({
  messageClass,
  isFromStranger,
  hasLink,
}: TrainingMessage): Target {
  return messageClass === 'scam' && isFromStranger && !hasLink
    ? LINKLESS_SCAM_TARGET
    : GENERAL_TARGETS[messageClass];
}

function getStrangerTarget({
  messageClass,
  isFromStranger,
}: TrainingMessage): Target {
  if (!isFromStranger) {
    return STRANGER_TARGETS[messageClass];
  }
  return messageClass === 'scam'
    ? STRANGER_SCAM_TARGET
    : GENUINE_STRANGER_TARGET;
}

function toTrainingMessage(row: ScamRow): TrainingMessage {
  const text = maskCodes(row.text, extractOtpCode(row.text));
  const {tokens, senderRole, webLinks} = analyzeMessage(
    toClassificationInput({...row, text}),
  );
  const messageClass = getMessageClass(row);
  const hasLink = webLinks.length > 0;
  const isPersonalLink = messageClass === 'personal' && hasLink;
  return {
    features: extractFeatures(tokens),
    messageClass,
    isFromStranger: isPersonalLink || isStranger(senderRole),
    hasLink,
  };
}

/** Copies of one template differ only in numbers and links, and would outweigh rarer wording. */
function removeDuplicates(messages: TrainingMessage[]): TrainingMessage[] {
  return [
    ...new Map(
      messages.map(message => [message.features.join(), message]),
    ).values(),
  ];
}

function trainModel(
  messages: TrainingMessage[],
  getTarget: (message: TrainingMessage) => Target,
): WordingModel {
  const messageCounts = countMessagesByFeature(messages);
  const vocabulary = [...messageCounts.keys()];
  const indexByFeature = new Map(
    vocabulary.map((feature, index) => [feature, index]),
  );
  const examples = messages.map(message => ({
    featureIndexes: message.features.flatMap(
      feature => indexByFeature.get(feature) ?? [],
    ),
    featureValue: getFeatureValue(message.features.length),
    ...getTarget(message),
  }));
  const l2Penalties = [...messageCounts].map(([feature, messageCount]) =>
    getL2Penalty(feature, messageCount / (messages.length + 1)),
  );
  const weights = fitLogisticRegression(examples, l2Penalties);
  return new Map(
    vocabulary
      .map(
        (feature, index) =>
          [
            feature,
            Number(weights[index]?.toFixed(WEIGHT_DECIMAL_COUNT)),
          ] as const,
      )
      .filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT),
  );
}

/**
 * Common words reflect the style of a source, so they are penalized most. This equals scaling each
 * feature by its inverse document frequency. `messageShare` must be below 1.
 */
function getL2Penalty(feature: string, messageShare: number): number {
  return isPhraseGroupFeature(feature)
    ? PHRASE_GROUP_L2_PENALTY
    : WORD_L2_PENALTY / Math.log(messageShare) ** 2;
}

/** Returns the features that at least `MIN_MESSAGE_COUNT` messages have, in sorted order. */
function countMessagesByFeature(
  messages: TrainingMessage[],
): Map<string, number> {
  const messageCounts = new Map<string, number>();
  for (const feature of messages.flatMap(({features}) => features).sort()) {
    messageCounts.set(feature, (messageCounts.get(feature) ?? 0) + 1);
  }
  return new Map(
    [...messageCounts].filter(
      ([, messageCount]) => messageCount >= MIN_MESSAGE_COUNT,
    ),
  );
}
