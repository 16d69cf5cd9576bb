import type {KeywordTable} from '../keywordTable';

export const UKRAINIAN: KeywordTable = {
  codeNoun: 'код',
  otpQualifier: 'безпеки, доступу, перевірки',
  authentication: 'підтвер*, вхід, входу, реєстрац*, pidtver*',
  nonOtpQualifier: 'помилки',
  nonOtpContext: 'знижк*',
  label: 'картка, картки, рахунок, замовлення',
  currency: 'грн',
  inputVerb: 'введіть',
  secrecy: 'нікому',
  validity: 'дійсн*, діє',
  minute: 'хв, хвилин*',
  hour: 'годин*',
};
