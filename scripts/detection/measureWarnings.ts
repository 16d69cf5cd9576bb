import type {WordingModels} from '../../functions/src/classifier/wording/wordingModel';
import {classifyMessageLocally} from '../../src/domain/classifyMessageLocally';
import {
  REVIEW_THRESHOLD,
  type ClassificationInput,
  type Verdict,
} from '../../src/domain/verdict';
import {classifyWithBaseSignals} from './classifyWithBaseSignals';
import {classifyWithCloudCheck} from './classifyWithCloudCheck';
import {
  getMessageClass,
  toClassificationInput,
  type MessageClass,
  type ScamRow,
} from './labelledRows';
import {computeRate, type Measure} from './rates';

type Outcome = Pick<Verdict, 'category' | 'riskScore'>;
type Outcomes = Record<(typeof CLASSIFIER_NAMES)[number], Outcome>;

const CLASSIFIER_NAMES = ['Base signals', 'Local', 'Cloud'] as const;
const UNSAVED_NUMBER = '+12025550143';

/** `getModels` selects the wording models for a row; without it, the shipped ones are used. */
export function measureWarnings(
  rows: ScamRow[],
  getModels?: (row: ScamRow) => WordingModels | undefined,
): Measure[] {
  function classifyRows(
    messageClass: MessageClass,
    overrides?: Partial<ClassificationInput>,
  ) {
    return rows
      .filter(row => getMessageClass(row) === messageClass)
      .map(row => {
        const input = {...toClassificationInput(row), ...overrides};
        return {
          sender: input.sender,
          'Base signals': classifyWithBaseSignals(input),
          Local: classifyMessageLocally(input),
          Cloud: classifyWithCloudCheck(input, getModels?.(row)),
        };
      });
  }

  const scams = classifyRows('scam');
  const scamsWithSender = scams.filter(({sender}) => sender !== null);
  const serviceMessages = classifyRows('service');
  return [
    buildMeasure('Scams warned, sender recorded', scamsWithSender, isWarned),
    buildMeasure(
      'Scams marked suspicious, sender recorded',
      scamsWithSender,
      isSuspicious,
    ),
    buildMeasure('All scams warned', scams, isWarned),
    buildMeasure('Service messages warned', serviceMessages, isWarned),
    buildMeasure(
      'Service messages marked suspicious',
      serviceMessages,
      isSuspicious,
    ),
    buildMeasure(
      'Personal messages warned',
      classifyRows('personal'),
      isWarned,
    ),
    buildMeasure(
      'Personal warned, unsaved number',
      classifyRows('personal', {sender: UNSAVED_NUMBER, isKnownSender: false}),
      isWarned,
    ),
    buildMeasure(
      'Personal warned, contacts denied',
      classifyRows('personal', {sender: UNSAVED_NUMBER, isKnownSender: null}),
      isWarned,
    ),
    buildMeasure('Promotions warned', classifyRows('promo'), isWarned),
  ];
}

function buildMeasure(
  name: string,
  results: Outcomes[],
  isCounted: (outcome: Outcome) => boolean,
): Measure {
  const rates = CLASSIFIER_NAMES.map(
    classifierName =>
      [
        classifierName,
        computeRate(results, result => isCounted(result[classifierName])),
      ] as const,
  );
  return {name, rates: Object.fromEntries(rates)};
}

/** Review, suspicious, or a code with a warning. */
function isWarned({riskScore}: Outcome): boolean {
  return riskScore >= REVIEW_THRESHOLD;
}

function isSuspicious({category}: Outcome): boolean {
  return category === 'suspicious';
}
