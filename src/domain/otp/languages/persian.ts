import type {KeywordTable} from '../keywordTable';

export const PERSIAN: KeywordTable = {
  codeNoun: 'کد, كد',
  passwordNoun: 'رمز, رمز عبور, گذرواژه, ramz',
  otpQualifier: `پویا, پويا, یکبار, يكبار, یک بار, دوم, امنیتی, امنيتي, تحویل,
    موقت, مصرف`,
  authentication: `تایید, تأیید, تائید, تاييد, ورود, فعالسازی, فعالسازي,
    فعال سازی, احراز, بازیابی, اعتبارسنجی`,
  nonOtpQualifier: `تخفیف, تخفيف, پیگیری, پيگيري, رهگیری, رهگيري, دستوری, پستی,
    ملی, معرف, خطا, رزرو`,
  nonOtpContext: 'تخفیف, تخفيف, جشنواره, هدیه',
  label: 'کارت, كارت, حساب, مبلغ, سفارش, شماره, مانده, موجودی, لغو',
  currency: 'ریال, تومان',
  filler: 'شما',
  secrecy: 'دیگران, محرمانه',
  validity: 'اعتبار, معتبر, انقضا, مهلت',
  second: 'ثانیه',
  minute: 'دقیقه, دقيقه',
  hour: 'ساعت',
};
