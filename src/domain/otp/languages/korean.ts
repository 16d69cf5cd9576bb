import type {KeywordTable} from '../keywordTable';

export const KOREAN: KeywordTable = {
  otpNoun: '인증번호, 확인번호, 보안번호, 인증키, 인증코드',
  codeNoun: '코드',
  passwordNoun: '비밀번호',
  otpQualifier: '확인, 보안, 일회용, 임시',
  authentication: '인증, 로그인, 본인확인, 회원가입',
  nonOtpQualifier: '쿠폰, 할인, 오류, 에러, 예약, 추천, 초대, 프로모션',
  nonOtpContext: '쿠폰, 할인, 광고',
  label: '번호, 카드, 계좌, 문의, 고객센터, 잔액',
  currency: '원',
  unit: '포인트',
  copula: '은, 는, 입니다',
  inputVerb: '입력',
  secrecy: '타인, 노출',
  validity: '유효, 이내, 안에, 내에, 만료',
  second: '초',
  minute: '분',
  hour: '시간',
};
