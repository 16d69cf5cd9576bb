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
const EPSILON = 1e-8;

/** Fits one weight per entry of `l2Penalties` by full-batch AdaGrad, which needs no random numbers. */
export function fitLogisticRegression(
  examples: Example[],
  l2Penalties: number[],
): Float64Array {
  const weights = new Float64Array(l2Penalties.length);
  const squaredGradientSums = new Float64Array(l2Penalties.length);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradients = computeGradients(examples, weights, l2Penalties);
    gradients.forEach((gradient, index) => {
      const squaredSum = (squaredGradientSums[index] ?? 0) + gradient ** 2;
      squaredGradientSums[index] = squaredSum;
      weights[index] =
        (weights[index] ?? 0) -
        (LEARNING_RATE * gradient) / Math.sqrt(squaredSum + EPSILON);
    });
  }
  return weights;
}

function computeGradients(
  examples: Example[],
  weights: Float64Array,
  l2Penalties: number[],
): Float64Array {
  const gradients = weights.map(
    (weight, index) => (l2Penalties[index] ?? 0) * weight,
  );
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
      gradients[index] = (gradients[index] ?? 0) + step;
    }
  }
  return gradients;
}
