export const onboarding = {
  title: 'Codes in one tap.\nScams called out.',
  becomeDefault: 'Make Textward my SMS app',
  continue: 'Continue',
  illustration: {
    scamTitle: 'Looks like a scam',
    scamDetail: 'Hidden link, asks for money',
    contactName: 'Mum',
    contactMessage: 'See you at 7',
  },
  features: {
    role: {
      title: 'Becomes your SMS app',
      detail: 'Android asks once. You can switch back any time.',
    },
    privacy: {
      title: 'Sorted on your phone',
      detail: 'Nothing is uploaded without cloud checks.',
    },
    disclaimer: {
      title: 'A second opinion',
      detail: 'Warnings can be wrong. Verify before you act.',
    },
  },
  limitations: {
    open: 'What changes for RCS and pictures',
    title: 'What changes when you switch',
    confirm: 'Got it',
    rcs: {
      title: 'RCS chats stop',
      detail:
        'Android doesn’t offer RCS to other SMS apps. Turn off RCS chats in your current app first, so they reach you as ordinary texts.',
    },
    pictures: {
      title: 'Pictures aren’t shown',
      detail:
        'You see the text of a picture message, but can’t view or send pictures here. They stay saved on your phone.',
    },
    switchBack: {
      title: 'You can switch back',
      detail:
        'Your texts stay in the phone’s own storage, where any SMS app finds them.',
    },
  },
  import: {
    title: 'Sorting your messages',
    detail:
      'Newest first, right on this phone. You can open your inbox while it finishes.',
    preparing: 'Looking for messages…',
    progress: '{{importedCount, number}} of {{totalCount, number}} messages',
    threadCounts: 'Conversations so far',
    openInbox: 'Open inbox',
    failedTitle: 'The import stopped',
    failedMessage:
      'Nothing was lost. Try again to carry on from where it left off.',
  },
} as const;
