export interface Example {
  featureIndexes: number[];
  /** The value that all features of this example share. */
  featureValue: number;
  isPositive: boolean;
  /** How many examples this one counts as. */
  importance: number;
}

const ITERATION_COUNT = 200;
const LEARNING_RATE = 0.5;
const L2_PENALTY = 0.1;
const EPSILON = 1e-8;

/** Fits L2-regularized weights by full-batch AdaGrad, which needs no random numbers. */
export function fitLogisticRegression(
  examples: Example[],
  featureCount: number,
): Float64Array {
  const weights = new Float64Array(featureCount);
  const squaredGradientSums = new Float64Array(featureCount);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    computeGradient(examples, weights).forEach((gradient, index) => {
      const squaredSum = (squaredGradientSums[index] ?? 0) + gradient ** 2;
      squaredGradientSums[index] = squaredSum;
      weights[index] =
        (weights[index] ?? 0) -
        (LEARNING_RATE * gradient) / Math.sqrt(squaredSum + EPSILON);
    });
  }
  return weights;
}

function computeGradient(
  examples: Example[],
  weights: Float64Array,
): Float64Array {
  const gradient = weights.map(weight => L2_PENALTY * weight);
  for (const {
    featureIndexes,
    featureValue,
    isPositive,
    importance,
  } of examples) {
    let weightSum = 0;
    for (const index of featureIndexes) {
      weightSum += weights[index] ?? 0;
    }
    const probability = 1 / (1 + Math.exp(-weightSum * featureValue));
    const step = importance * (probability - Number(isPositive)) * featureValue;
    for (const index of featureIndexes) {
      gradient[index] = (gradient[index] ?? 0) + step;
    }
  }
  return gradient;
}
