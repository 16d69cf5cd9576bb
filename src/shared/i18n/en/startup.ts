export const startup = {
  fault: {
    diskFull: {
      title: 'Your phone is out of storage',
      message:
        'Textward can’t save new texts or changes. Free up some space, then try again.',
    },
    corrupt: {
      title: 'Textward’s data is damaged',
      message:
        'Your texts are still in the phone’s own SMS store, and Textward can rebuild its inbox from there.',
    },
    newerVersion: {
      title: 'Update Textward',
      message:
        'Your inbox was saved by a newer version of Textward. Update the app to open it, or rebuild it from the phone’s own SMS store.',
    },
    newerSettings: {
      title: 'Update Textward',
      message:
        'Your settings were saved by a newer version of Textward. Update the app to keep them, or reset them.',
    },
    unreadableSettings: {
      title: 'Your settings can’t be read',
      message:
        'Your messages are safe. If trying again doesn’t help, reset the settings.',
    },
    incompleteWipe: {
      title: 'Some data is still here',
      message:
        'Deleting your local data didn’t finish. Try again to finish it.',
    },
    unknown: {
      title: 'Textward couldn’t start',
      message: 'Your texts are still on this phone. Try again in a moment.',
    },
  },
  keepReading: 'Keep reading',
  rebuildDatabase: {
    action: 'Rebuild inbox',
    title: 'Rebuild your inbox?',
    message:
      'Textward imports your texts again and keeps your settings. You lose your marks, drafts, cloud verdicts, blocked sender names, and which conversations are archived, pinned, muted or trusted.',
    confirm: 'Rebuild',
  },
  resetSettings: {
    action: 'Reset settings',
    title: 'Reset your settings?',
    message:
      'Every setting goes back to its default, and all uploads are turned off. Your messages and your subscription are kept.',
    confirm: 'Reset',
  },
  renderFailed: 'This screen ran into a problem. Your messages are safe.',
  firstRecipientOnly:
    'Textward texts one person at a time, so only the first recipient was filled in.',
} as const;
