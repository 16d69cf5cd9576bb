import type {KeywordTable} from '../keywordTable';

export const HEBREW: KeywordTable = {
  otpNoun: 'חד פעמי, חד פעמית, החד פעמי, החד פעמית',
  codeNoun: 'קוד, הקוד, בקוד',
  passwordNoun: 'סיסמה, סיסמא, הסיסמה, סיסמת',
  otpQualifier: 'אבטחה, האבטחה, זמני, גישה, הגישה',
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
