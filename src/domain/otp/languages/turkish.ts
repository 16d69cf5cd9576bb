import type {KeywordTable} from '../keywordTable';

export const TURKISH: KeywordTable = {
  codeNoun: 'kod, kodu, kodun*, koduyla',
  passwordNoun: 'şifre*, parola*',
  otpQualifier: 'güvenlik, onay, kullanımlık, teslimat, geçici, akıllı',
  authentication: 'doğrula*, giriş*, aktivasyon, onayla*, sıfırlama',
  nonOtpQualifier: `indirim, kampanya, kupon, promosyon, posta, hata, takip,
    rezervasyon, referans, davet, sipariş, müşteri, gönderi, abone, ürün,
    işyeri`,
  nonOtpContext: 'indirim*, kampanya*, kazan*, fırsat*, hediye',
  label: 'kart, hesap, sipariş, mersis, hattı, tutar',
  currency: 'tl',
  unit: 'ile biten, puan',
  secrecy: 'kimse*, paylaş*',
  validity: 'geçerli*, süre*, içinde, içerisinde',
  second: 'saniye*, sn',
  minute: 'dakika*, dk',
  hour: 'saat, saattir',
  day: 'gün',
};
