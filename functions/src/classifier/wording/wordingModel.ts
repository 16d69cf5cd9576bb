import {
  extractFeatures,
  extractTokenFeatures,
  getFeatureValue,
} from './extractFeatures';

/** Logistic-regression weights by feature. There is no intercept, so unknown wording scores 0. */
export type WordingModel = ReadonlyMap<string, number>;

export interface WordingModels {
  /** Separates scams from service messages, promotions and personal messages. */
  general: WordingModel;
  /** Separates scams from genuine messages of strangers. A bank's wording from a phone number counts as a scam. */
  stranger: WordingModel;
}

interface TokenRange {
  start: number;
  end: number;
}

const MAX_PHRASE_TOKEN_COUNT = 5;

/** Returns the log-odds that `tokens` are the wording of a scam. */
export function scoreWording(model: WordingModel, tokens: string[]): number {
  const features = extractFeatures(tokens);
  return sumWeights(model, features) * getFeatureValue(features.length);
}

/** Returns the run of consecutive words in `tokens` that adds most to the score. */
export function findStrongestPhrase(
  model: WordingModel,
  tokens: string[],
): TokenRange {
  const tokenWeights = extractTokenFeatures(tokens).map(features =>
    features.length === 0 ? -Infinity : sumWeights(model, features),
  );
  let strongest = {start: 0, end: 0, weight: -Infinity};
  tokenWeights.forEach((_, start) => {
    let weight = 0;
    tokenWeights
      .slice(start, start + MAX_PHRASE_TOKEN_COUNT)
      .forEach((tokenWeight, offset) => {
        weight += tokenWeight;
        if (weight > strongest.weight) {
          strongest = {start, end: start + offset + 1, weight};
        }
      });
  });
  return {start: strongest.start, end: strongest.end};
}

function sumWeights(model: WordingModel, features: string[]): number {
  return features.reduce((sum, feature) => sum + (model.get(feature) ?? 0), 0);
}
