import {extractOtpCode} from '../extractOtpCode';
import {KEYWORD_TABLES} from '../keywordTables';
import {appendTokens} from '../tokenize';

it.each([
  ['Arabic', 'رمز التحقق لحسابك هو 517402'],
  ['Bengali', 'আপনার যাচাইকরণ কোড হলো ৫১৭৪০২'],
  ['Chinese', '【白鹭】517402为本次登录验证码'],
  ['Czech', 'Kód pro přihlášení do aplikace je 517402'],
  ['Danish', 'Din engangskode er 517402'],
  ['Dutch', 'Uw beveiligingscode: 517402'],
  ['Estonian', 'Sisselogimise kood on 517402'],
  ['Filipino', 'Ang OTP mo ay 517402'],
  ['Finnish', 'Kirjautumiskoodi palveluun on 517402'],
  ['French', 'Votre code à usage unique est le 517402'],
  ['German', 'Ihr Einmalpasswort lautet 517402'],
  ['Greek', 'Κωδικός μιας χρήσης: 517402'],
  ['Gujarati', 'લૉગિન માટે ઓટીપી 517402 છે'],
  ['Hebrew', 'קוד הכניסה שלך: 517402'],
  ['Hindi', 'लॉगिन के लिए आपका कोड 517402 है'],
  ['romanized Hindi', '517402 aapka login code hai'],
  ['Hungarian', 'Belépési kód: 517402'],
  ['Indonesian', 'Kode rahasia kamu adalah 517402'],
  ['Italian', '517402 è il tuo codice di accesso'],
  ['Japanese', 'セキュリティコードは517402です'],
  ['Kannada', 'ಪರಿಶೀಲನೆ ಕೋಡ್ 517402'],
  ['Kazakh', 'Кіру коды 517402'],
  ['Korean', '로그인 인증번호는 [517402]입니다'],
  ['Latvian', 'Apstiprinājuma kods ir 517402'],
  ['Lithuanian', 'Prisijungimo kodas yra 517402'],
  ['Malay', 'Kod keselamatan anda ialah 517402'],
  ['Malayalam', 'നിങ്ങളുടെ ഒടിപി 517402'],
  ['Marathi', 'तुमचा पडताळणी कोड 517402 आहे'],
  ['Norwegian', 'Ditt engangspassord er 517402'],
  ['Persian', 'رمز یکبار مصرف شما: ۵۱۷۴۰۲'],
  ['Polish', 'Kod do logowania w aplikacji to 517402'],
  ['Portuguese', 'O código para entrar na sua conta é 517402'],
  ['Romanian', 'Codul de autentificare este 517402'],
  ['Russian', 'Проверочный код для входа 517402'],
  ['romanized Russian', 'Kod dlya vhoda: 517402'],
  ['Spanish', 'Tu clave dinámica es 517402'],
  ['Swahili', 'Msimbo wako wa kuthibitisha ni 517402'],
  ['Swedish', 'Din säkerhetskod är 517402'],
  ['Tamil', 'உங்கள் ஓடிபி 517402'],
  ['Telugu', 'మీ ధృవీకరణ కోడ్ 517402'],
  ['Thai', 'รหัสยืนยันคือ 517402 รหัสอ้างอิง 6612'],
  ['Turkish', 'GİRİŞ ŞİFRENİZ: 517402'],
  ['Ukrainian', 'Код для входу: 517402'],
  ['Urdu', 'آپ کا او ٹی پی 517402 ہے'],
  ['Uzbek', 'Kirish uchun kodingiz: 517402'],
  ['Vietnamese', 'Mã xác nhận của quý khách là 517402'],
  ['Vietnamese without accents', '517402 la ma kich hoat cua ban'],
])('finds a code in %s', (_language, text) => {
  expect(extractOtpCode(text)).toBe('517402');
});

it('reads an ambiguous copula only in its own language', () => {
  expect(
    extractOtpCode('To get a new code, send the word CODE to 56161'),
  ).toBeNull();
});

it('reads an ambiguous code noun in its own language', () => {
  expect(extractOtpCode('Mã Kestrel của bạn là 517402')).toBe('517402');
});

it('ignores an ambiguous code noun in another language', () => {
  expect(extractOtpCode('Ma, the rent is 7305')).toBeNull();
});

it('recognizes every keyword in its role', () => {
  const unrecognizedKeywords = KEYWORD_TABLES.flatMap(table =>
    Object.entries(table).flatMap(([role, keywords]) =>
      keywords.split(',').filter(keyword => {
        const tokens = [];
        appendTokens(tokens, keyword.trim().replace('*', 'zz'));
        return !tokens.at(-1)?.roles[role];
      }),
    ),
  );

  expect(unrecognizedKeywords).toEqual([]);
});
