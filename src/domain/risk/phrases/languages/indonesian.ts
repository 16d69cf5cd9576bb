import type {PhraseList} from '../phraseList';

export const INDONESIAN: PhraseList = {
  urgency: ['diblokir|terblokir|dinonaktifkan|ditangguhkan', 'dalam # jam'],
  paymentRequest: ['bayar sekarang', 'segera bayar|transfer|lunasi'],
  codeRequest: ['kirimkan|sebutkan|berikan kode|otp * saya|kami'],
  detailsRequest: ['perbarui|verifikasi|konfirmasi data|identitas|alamat'],
  accountPretext: [
    'akun|rekening|kartu * diblokir|terblokir|dinonaktifkan|ditangguhkan|dibekukan',
    'perubahan tarif',
  ],
  activityPretext: ['aktivitas|transaksi mencurigakan'],
  parcelPretext: [
    'paket * tertahan|ditahan|gagal|tidak-dapat',
    'alamat * tidak-lengkap|salah',
  ],
  tollPretext: ['surat|denda tilang'],
  taxPretext: ['dana bantuan', 'bansos'],
  prizePretext: [
    'anda * pemenang|terpilih|memenangkan',
    'mendapatkan|mendapat|meraih hadiah',
    'pin pemenang',
  ],
  jobPretext: ['kerja paruh-waktu|sampingan', 'gaji harian'],
  moneyPretext: ['pinjaman * cepat|tanpa|online|bunga', 'gacor|maxwin|togel'],
  prizeTopic: ['hadiah|undian'],
  accountTopic: ['nasabah yth|yang-terhormat'],
  contactRequest: ['hubungi|hub'],
};
