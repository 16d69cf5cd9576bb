export const blocked = {
  title: 'Blocked',
  settingsDetail: 'Numbers and senders you’ve blocked',
  intro:
    'Blocked numbers can’t call or text you. Texts from blocked business senders are kept here silently.',
  emptyTitle: 'Nobody is blocked',
  emptyMessage:
    'To block a number or a sender, open its conversation and choose Block from the menu.',
  block: 'Block',
  unblock: 'Unblock',
  unblockSender: 'Unblock {{name}}',
  status: {
    system: 'Calls and texts blocked',
    app: 'Texts kept silently',
  },
  unreadCount: '{{count, number}} unread',
  notice: 'You blocked this sender',
  blockedToast: '{{name}} blocked',
  unblockedToast: '{{name}} unblocked',
  dialog: {
    title: 'Block {{name}}?',
    offerTitle: 'Also block {{name}}?',
    system:
      'You won’t get calls or texts from this number. The conversation moves to Blocked.',
    app: 'Its texts won’t notify you or appear in your Inbox. You can still read them in Blocked.',
    codeWarning: {
      system:
        'This number has sent you codes. If you block it, its new codes won’t arrive at all.',
      app: 'This sender has sent you codes. Scammers can fake its name, and blocking it hides the real codes too.',
    },
    confirmDespiteCodes: 'Block anyway',
    declineOffer: 'Not now',
  },
} as const;
