import type {KeywordTable} from '../keywordTable';

export const HINDI: KeywordTable = {
  otpNoun: 'ओटीपी, ओ टी पी, पासकोड',
  codeNoun: 'कोड',
  passwordNoun: 'पासवर्ड, पिन',
  otpQualifier: 'वन टाइम, सुरक्षा, डिलीवरी',
  authentication: `सत्यापन, सत्यापित, वेरिफिकेशन, लॉगिन, लॉग इन, पुष्टि,
    satyapan`,
  nonOtpQualifier: 'पिन कोड, पिनकोड, कूपन, प्रोमो, बुकिंग',
  nonOtpContext: 'छूट, ऑफ़र, ऑफर, कूपन, कैशबैक, chhoot',
  label: 'खाता, खाते, कार्ड, संख्या, नंबर, राशि, khata',
  currency: 'रु, रुपये, रुपए, rupaye',
  copula: 'है, hai',
  filler: 'आपका, अपना, aapka, apka, apna',
  secrecy: 'साझा, किसी, kisi',
  abbreviation: 'रु',
  validity: 'मान्य, वैध, समाप्त, तक, tak, manya',
  second: 'सेकंड',
  minute: 'मिनट, minat',
  hour: 'घंटे, घंटा, ghante',
};
