import type {PhraseList} from '../phraseList';

/** Hindi in Devanagari and in Latin letters. */
export const HINDI: PhraseList = {
  urgency: [
    'तुरंत|तत्काल|turant',
    'बंद हो|कर जाएगा|जायेगा|दिया',
    'band ho|kar jayega|jaega|diya',
    '# घंटे|ghante में|के-भीतर|me|mein',
  ],
  paymentRequest: [
    'भुगतान करें|करे',
    'पैसे भेजें|भेजो',
    'paise|paisa bhejo|bheje|bhejiye|bhej-do',
    'payment kare|karein|karo',
  ],
  codeRequest: [
    'otp|ओटीपी|code|कोड बताएं|बताओ|बताइए|भेजो|batao|bataiye|bhejo|bata-do|bhej-do',
  ],
  detailsRequest: [
    'kyc|केवाईसी|pan|पैन|aadhar|आधार * अपडेट|update-kare|update-karein|update-karo',
  ],
  accountPretext: [
    'खाता|अकाउंट|सिम|khata|account * बंद|ब्लॉक|निलंबित|band-ho|block-ho',
  ],
  prizePretext: [
    'आपने * जीता|जीते|जीती',
    'aapne|apne * jeeta|jeete|jita|jite',
    'लॉटरी',
  ],
  jobPretext: [
    'घर बैठे * कमाएं|कमाए|काम',
    'ghar baithe * kamaye|kamao|kamaiye|kaam|job',
  ],
  moneyPretext: ['लोन * मंजूर|स्वीकृत'],
  threat: ['बिजली * काट|कट', 'bijli * kat|kaat|cut'],
  prizeTopic: ['इनाम|बोनस|inaam'],
  accountTopic: ['प्रिय ग्राहक|उपभोक्ता'],
  contactRequest: ['संपर्क|कॉल|sampark'],
};
