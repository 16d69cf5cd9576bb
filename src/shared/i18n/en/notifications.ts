export const notifications = {
  newMessage: 'New message',
  media: 'Media not supported',
  hiddenCode: 'Your code is ready to copy.',
  suspicious: 'This looks like a scam. Open it to see why.',
  warnedCode: 'This code came with warning signs. Open it to see why.',
  categoryAndPurpose: '{{category}} · {{purpose}}',
  copy: 'Copy',
  reply: 'Reply',
  markRead: 'Mark read',
  codeCopied: 'Code copied',
  codeCopiedWithClear: 'Code copied. It clears in 60 seconds.',
  codeUnavailable: 'That message was deleted',
} as const;
