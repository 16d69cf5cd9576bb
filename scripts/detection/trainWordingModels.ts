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
import {fitLogisticRegression} from './fitLogisticRegression';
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
  /** A friend's link, or any genuine message from a phone number or e-mail address. */
  isHonestStranger: boolean;
}

/** Genuine service messages are scarce in public data, and are the ones that scams imitate. */
const GENERAL_IMPORTANCE: Record<MessageClass, number> = {
  scam: 1,
  promo: 0.7,
  service: 4,
  personal: 1,
};
const STRANGER_IMPORTANCE: Record<MessageClass, number> = {
  scam: 1,
  promo: 0,
  service: 0.5,
  personal: 1,
};
const HONEST_STRANGER_IMPORTANCE = 6;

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
      message => GENERAL_IMPORTANCE[message.messageClass],
    ),
    stranger: trainModel(messages, message =>
      message.isHonestStranger
        ? HONEST_STRANGER_IMPORTANCE
        : STRANGER_IMPORTANCE[message.messageClass],
    ),
  };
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
    isHonestStranger:
      isPersonalLink || (messageClass !== 'scam' && isStranger(senderRole)),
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
  allMessages: TrainingMessage[],
  getImportance: (message: TrainingMessage) => number,
): WordingModel {
  const messages = allMessages.filter(message => getImportance(message) > 0);
  const vocabulary = buildVocabulary(messages);
  const indexByFeature = new Map(
    vocabulary.map((feature, index) => [feature, index]),
  );
  const examples = messages.map(message => ({
    featureIndexes: message.features.flatMap(
      feature => indexByFeature.get(feature) ?? [],
    ),
    featureValue: getFeatureValue(message.features.length),
    isPositive: message.messageClass === 'scam',
    importance: getImportance(message),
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
