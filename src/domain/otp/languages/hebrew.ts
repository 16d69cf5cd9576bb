import type {KeywordTable} from '../keywordTable';

export const HEBREW: KeywordTable = {
  codeNoun: 'קוד, הקוד, בקוד',
  passwordNoun: 'סיסמה, סיסמא, הסיסמה, סיסמת',
  otpQualifier: `חד פעמי, חד פעמית, החד פעמי, החד פעמית, אבטחה, האבטחה, זמני,
    גישה, הגישה`,
  authentication: `אימות, האימות, לאימות, כניסה, הכניסה, לכניסה, הזדהות,
    התחברות`,
  nonOtpQualifier: 'קופון, הקופון, הנחה, שגיאה',
  nonOtpContext: 'הנחה, מבצע, קופון',
  label: 'כרטיס, חשבון, הזמנה, מספר',
  copula: 'הוא, היא, הינו',
  filler: 'שלך',
  validity: 'תקף, בתוקף, תקפה',
  minute: 'דקות',
  hour: 'שעות',
};
