export const inbox = {
  title: 'Inbox',
  allTab: 'All',
  tabLabel_one: '{{name}}, {{count, number}} conversation',
  tabLabel_other: '{{name}}, {{count, number}} conversations',
  openCodes: 'Codes',
  compose: 'New message',
  importProgress: '{{importedCount, number}} of {{totalCount, number}}',
  importFailed: 'Some of your messages haven’t been imported yet.',
  markAllRead: 'Mark all as read',
  markedRead_zero: 'Nothing unread here',
  markedRead_one: '{{count, number}} conversation marked as read',
  markedRead_other: '{{count, number}} conversations marked as read',
  discardDraft: 'Discard draft to {{name}}',
  draftDiscarded: 'Draft discarded',
  selection: {
    select: 'Select',
    deselect: 'Deselect',
    clear: 'Clear selection',
    count: '{{count, number}} selected',
  },
  row: {
    unread: 'Unread',
    warning: 'Has warning signs',
    outgoing: 'You: {{text}}',
    notSent: 'Not sent',
    mediaMessage: 'Media not supported',
    pendingMessage: 'Picture message, not downloaded yet',
    emptyMessage: 'Empty message',
    draftPrefix: 'Draft:',
  },
  search: {
    placeholder: 'Search sender or text',
    senders: 'Conversations',
    messages: 'Messages',
    emptyTitle: 'No results',
    emptyMessage: 'Check the spelling, or try a name, a number or fewer words.',
  },
  archived: {
    title: 'Archived',
    subtitle: 'Swipe right to move back to Inbox',
    emptyTitle: 'Nothing archived',
    emptyMessage:
      'Swipe a conversation to the right in your Inbox to keep it here.',
  },
  permissionNotice: {
    notifications:
      'Notifications are off, so you won’t be told about new texts or codes.',
    contacts: 'Allow contacts to see names instead of numbers.',
    dismiss: 'Dismiss',
  },
  empty: {
    all: {
      title: 'No messages yet',
      message: 'Texts you send and receive will show up here, already sorted.',
    },
    otp: {
      title: 'No codes yet',
      message: 'One-time codes land here, ready to copy in one tap.',
    },
    suspicious: {
      title: 'Nothing suspicious',
      message: 'Texts that look like scams land here, with the reasons why.',
    },
    review: {
      title: 'Nothing to review',
      message: 'Texts that deserve a second look land here.',
    },
    safe: {
      title: 'Nothing here yet',
      message: 'Texts with no warning signs land here.',
    },
    noAccessTitle: 'Texts can’t be shown',
    noAccess:
      'Your texts are still on this phone. Textward can show them once it’s your SMS app and has the SMS permission.',
    noTelephony: 'Textward needs a phone that can send and receive SMS.',
  },
} as const;
