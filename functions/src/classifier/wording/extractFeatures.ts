import {findAllPhrases} from '../../../../src/domain/risk/phrases/findPhrases';

const PHRASE_GROUP_PREFIX = 'g:';
const CHARACTER_GRAM_LENGTH = 4;
/** Keeps the few words of a very short text from carrying the weight of a whole message. */
const LENGTH_SMOOTHING = 30;

/**
 * Numbers, punctuation and masks ("aaaa", "xxxx") identify the corpus that a training message came
 * from, not whether it is a scam.
 */
const IGNORED_TOKEN = /^(?:[\d.,!?;#\n]+|a{2,}|x{2,})$/;

/**
 * Returns, for each of `tokens`, its word, word-pair, character and phrase-group features. Phrase
 * groups carry a weight learned in one language to the others.
 */
export function extractTokenFeatures(tokens: string[]): string[][] {
  const groupFeatures = getPhraseGroupFeatures(tokens);
  let previousWord = '^';
  return tokens.map((word, index) => {
    if (IGNORED_TOKEN.test(word)) {
      return [];
    }
    const features = [
      `w:${word}`,
      `p:${previousWord} ${word}`,
      ...getCharacterGrams(word),
      ...(groupFeatures[index] ?? []),
    ];
    previousWord = word;
    return features;
  });
}

/** Returns the distinct features of `tokens`, so that repeating a word changes nothing. */
export function extractFeatures(tokens: string[]): string[] {
  return [...new Set(extractTokenFeatures(tokens).flat())];
}

/** Returns the value of each feature in a message that has `featureCount` of them. */
export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(featureCount + LENGTH_SMOOTHING);
}

export function isPhraseGroupFeature(feature: string): boolean {
  return feature.startsWith(PHRASE_GROUP_PREFIX);
}

function getPhraseGroupFeatures(tokens: string[]): Set<string>[] {
  const featureSets = tokens.map(() => new Set<string>());
  for (const {group, start, end} of findAllPhrases(tokens)) {
    for (const features of featureSets.slice(start, end)) {
      features.add(PHRASE_GROUP_PREFIX + group);
    }
  }
  return featureSets;
}

function getCharacterGrams(word: string): string[] {
  const paddedWord = `<${word}>`;
  const grams: string[] = [];
  for (let end = CHARACTER_GRAM_LENGTH; end <= paddedWord.length; end++) {
    grams.push(`c:${paddedWord.slice(end - CHARACTER_GRAM_LENGTH, end)}`);
  }
  return grams;
}
