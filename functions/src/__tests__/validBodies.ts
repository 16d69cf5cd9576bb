/** One request body for each function that passes its schema. */
export const VALID_BODIES = {
  classifyMessage: {text: 'See you at six', sender: null},
  startTrial: {},
  verifyPurchase: {token: 'receipt'},
  submitReport: {
    redactedText: 'Your code is #',
    senderMasked: '***VN',
    originalCategory: 'otp',
    suggestedCategory: 'safe',
    note: '',
  },
  submitDiagnostics: {
    kind: 'crash',
    appVersion: '1.0.0',
    isFatal: true,
    errorClass: 'TypeError',
    frames: [],
  },
};
