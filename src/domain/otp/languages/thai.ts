import type {KeywordTable} from '../keywordTable';

export const THAI: KeywordTable = {
  otpNoun: 'รหัสยืนยัน, รหัสการยืนยัน, รหัสตรวจสอบ, รหัสความปลอดภัย, โอทีพี',
  codeNoun: 'รหัส, โค้ด',
  passwordNoun: 'รหัสผ่าน',
  otpQualifier: 'ใช้ครั้งเดียว, แบบใช้ครั้งเดียว',
  authentication: 'ยืนยัน, เข้าสู่ระบบ, ลงทะเบียน',
  nonOtpQualifier: `ส่วนลด, โปรโมชั่น, คูปอง, ไปรษณีย์, อ้างอิง, การจอง, พัสดุ,
    ลูกค้า, สมาชิก`,
  nonOtpContext: 'ส่วนลด, โปรโมชั่น, ฟรี, รับสิทธิ์, คูปอง',
  label: 'อ้างอิง, บัญชี, บัตร, หมายเลข, เลขที่, โทร, ยอด, จำนวน',
  currency: 'บาท',
  unit: 'คะแนน',
  copula: 'คือ',
  filler: 'ของคุณ, ของท่าน',
  inputVerb: 'กรอก',
  secrecy: 'ห้ามบอก, เปิดเผย',
  validity: 'ภายใน, หมดอายุ, ใช้ได้, มีอายุ',
  second: 'วินาที',
  minute: 'นาที',
  hour: 'ชั่วโมง, ชม',
};
