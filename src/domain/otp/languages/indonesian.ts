import type {KeywordTable} from '../keywordTable';

export const INDONESIAN: KeywordTable = {
  codeNoun: 'kode, kodenya',
  passwordNoun: 'sandi, kata sandi',
  otpQualifier: 'keamanan, rahasia, akses, konfirmasi',
  authentication: 'masuk, aktivasi, pendaftaran, otentikasi, autentikasi',
  nonOtpQualifier: `pemesanan, pesanan, pos, diskon, kupon, bayar, pembayaran,
    resi`,
  nonOtpContext: 'diskon, potongan, hemat, hadiah',
  label: 'kartu, rekening, rek, nomor, pesanan, hubungi, sn',
  currency: 'rp',
  copula: 'adalah, yaitu',
  filler: 'anda, kamu, ini',
  preposition: 'ke, untuk, dari',
  inputVerb: 'masukkan, gunakan',
  secrecy: 'jangan, siapapun, siapa pun',
  abbreviation: 'rp',
  validity: 'berlaku, kedaluwarsa, kadaluarsa, dalam',
  second: 'detik',
  minute: 'menit',
  hour: 'jam',
  day: 'hari',
};
