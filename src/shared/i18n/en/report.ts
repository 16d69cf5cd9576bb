export const report = {
  title: 'Report mistake',
  subtitle: 'Textward sorted it as {{category}}',
  categoryQuestion: 'What should it be?',
  note: 'Note (optional)',
  notePlaceholder: 'What did Textward get wrong?',
  noteLength: '{{length}} of {{maxLength}} characters',
  preview: {
    title: 'Exactly what is sent',
    text: 'Text',
    sender: 'Sender',
    original: 'Sorted as',
    suggested: 'Should be',
    note: 'Note',
    notChosen: 'Choose above',
    explanation:
      'Codes, long numbers, e-mail addresses and link paths are removed. Names are not, so check before you send.',
  },
  send: 'Send report',
  saved: 'Thanks. Your report is on its way.',
  savedOffline: 'Thanks. Your report will be sent when you’re online.',
  status: {
    queued: 'Your report is waiting to be sent',
    sent: 'Your report was sent',
    retrying: 'Your report wasn’t sent yet. Textward will try again.',
    failed: 'Your report couldn’t be sent',
  },
  deletedTitle: 'Nothing to report',
} as const;
