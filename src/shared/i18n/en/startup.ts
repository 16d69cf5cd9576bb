export const startup = {
  failedTitle: 'Textward couldn’t start',
  fault: {
    diskFull:
      'Your phone is out of storage. Free up some space, then try again.',
    corrupt:
      'Textward’s copy of your messages is damaged. Clear its storage in Android’s app settings, and it will import your texts again.',
    newerVersion:
      'Your data was saved by a newer version of Textward. Update the app to open it.',
    unknown: 'Your texts are still on this phone. Try again in a moment.',
  },
  renderFailed: 'This screen ran into a problem. Your messages are safe.',
  firstRecipientOnly:
    'Textward texts one person at a time, so only the first recipient was filled in.',
} as const;
