import type {KeywordTable} from '../keywordTable';

export const VIETNAMESE: KeywordTable = {
  otpNoun: `mã xác thực, mã xác minh, mã xác nhận, mã kích hoạt, mã bảo mật,
    mã đăng nhập`,
  codeNoun: 'mã của bạn, mã số, nhập mã',
  passwordNoun: 'mật khẩu',
  otpQualifier: 'một lần',
  authentication: 'xác thực, xác minh, xác nhận, đăng nhập',
  nonOtpContext: 'giảm, khuyến mãi, ưu đãi',
  label: 'tài khoản, tk, số tiền, số dư, đơn hàng, gọi, lh',
  currency: 'đ, đồng',
  ambiguousCopula: 'là',
  filler: 'của bạn, của quý khách',
  secrecy: 'chia sẻ, bất kỳ ai',
  validity: 'hiệu lực, hết hạn, trong',
  second: 'giây',
  minute: 'phút',
  hour: 'giờ',
};
