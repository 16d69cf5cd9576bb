import {
  extractFeatures,
  getFeatureValue,
} from '../../functions/src/classifier/wording/extractFeatures';
import type {
  WordingModel,
  WordingModels,
} from '../../functions/src/classifier/wording/wordingModel';
import {extractOtpCode} from '../../src/domain/otp/extractOtpCode';
import {analyzeMessage} from '../../src/domain/risk/analyzeMessage';
import {isStranger} from '../../src/domain/risk/getSenderRole';
import {fitLogisticRegression, type Example} from './fitLogisticRegression';
import {getUploadedText} from './getUploadedText';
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
}

type Target = Pick<Example, 'isPositive' | 'importance'>;

/** Genuine service messages are scarce in public data, and are the ones that scams imitate. */
const GENERAL_TARGETS: Record<MessageClass, Target> = {
  scam: {isPositive: true, importance: 1},
  promo: {isPositive: false, importance: 0.7},
  service: {isPositive: false, importance: 4},
  personal: {isPositive: false, importance: 1},
};

/** What other senders' wording means from a stranger: a company's advertising is then a weak sign of a scam. */
const STRANGER_TARGETS: Record<MessageClass, Target> = {
  scam: {isPositive: true, importance: 1},
  promo: {isPositive: true, importance: 0.3},
  service: {isPositive: false, importance: 0.2},
  personal: {isPositive: false, importance: 1},
};
const STRANGER_SCAM_TARGET: Target = {isPositive: true, importance: 2};
const HONEST_STRANGER_TARGET: Target = {isPositive: false, importance: 8};

/** A rarer feature is noise, or a name from a single message. */
const MIN_MESSAGE_COUNT = 3;
const MIN_WEIGHT = 0.05;
const WEIGHT_DECIMAL_COUNT = 2;

/** Trains on the text of `rows` as the server receives it. Senders and links are not features. */
export function trainWordingModels(rows: ScamRow[]): WordingModels {
  const messages = removeDuplicates(rows.map(toTrainingMessage));
  return {
    general: trainModel(
      messages,
      message => GENERAL_TARGETS[message.messageClass],
    ),
    stranger: trainModel(messages, getStrangerTarget),
  };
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
    : HONEST_STRANGER_TARGET;
}

function toTrainingMessage(row: ScamRow): TrainingMessage {
  const text = getUploadedText(row.text, extractOtpCode(row.text));
  const {tokens, senderRole, webLinks} = analyzeMessage(
    toClassificationInput({...row, text}),
  );
  const messageClass = getMessageClass(row);
  const isPersonalLink = messageClass === 'personal' && webLinks.length > 0;
  return {
    features: extractFeatures(tokens),
    messageClass,
    isFromStranger: isPersonalLink || isStranger(senderRole),
  };
}

/** Copies of one template differ only in numbers and links, and would outvote rarer wording. */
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
  const vocabulary = buildVocabulary(messages);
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
  const weights = fitLogisticRegression(examples, vocabulary.length);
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

function buildVocabulary(messages: TrainingMessage[]): string[] {
  const messageCounts = new Map<string, number>();
  for (const feature of messages.flatMap(({features}) => features)) {
    messageCounts.set(feature, (messageCounts.get(feature) ?? 0) + 1);
  }
  return [...messageCounts]
    .filter(([, messageCount]) => messageCount >= MIN_MESSAGE_COUNT)
    .map(([feature]) => feature)
    .sort();
}
