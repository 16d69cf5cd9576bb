export const privacy = {
  title: 'Data and privacy',
  summary: 'Uploads, export and deletion',
  uploadNote:
    'No message leaves this phone for Textward’s servers unless you turn one of these on. Textward also signs in anonymously, with no name or number, to look up your trial or subscription.',
  yourData: 'Your data',
  noAds: 'No ads. No advertising identifier.',
  export: {
    title: 'Export',
    detail_one: '1 message as a JSON file',
    detail_other: '{{count, number}} messages as a JSON file',
    detailWithoutCount: 'Your messages as a JSON file',
    runningTitle: 'Preparing your export',
    runningMessage: 'You’ll choose where to save it next.',
    note: 'An export holds your messages and codes, unencrypted. Save it only somewhere you trust.',
    progress: '{{exportedCount, number}} of {{totalCount, number}} messages',
    failedTitle: 'The export didn’t finish',
    failed: 'Your messages weren’t changed. Try again in a moment.',
  },
  delete: {
    title: 'Delete all local data',
    detail: 'Your phone’s own SMS store is kept',
    warning: 'This can’t be undone. Export first if you want a copy.',
    removed: {
      title: 'What’s deleted',
      detail:
        'Textward’s copy of your messages, with your marks, drafts, sender rules, settings and exports.',
    },
    kept: {
      title: 'What’s kept',
      detail:
        'The texts in your phone’s own SMS store, numbers blocked in Android, and your trial or subscription.',
    },
    keyword: 'DELETE',
    fieldLabel: 'Type {{keyword}} to confirm',
    confirm: 'Delete everything',
    running: 'Deleting your data…',
    done: 'Your local data was deleted',
  },
} as const;
