export const settings = {
  title: 'Settings',
  account: 'Account',
  subscription: 'Subscription',
  unavailable: 'Not available in this version',
  signIn: {
    title: 'Sign-in',
    signedOut: 'Not signed in',
    signingIn: 'Signing in…',
    signedIn: 'Signed in anonymously',
    failed: 'Couldn’t sign in. Textward will try again.',
  },
  uploads: {
    title: 'What leaves this phone',
    cloudEnabled: {
      title: 'Cloud checks',
      detail: 'Text and sender of new messages, with codes hidden',
      requiresPro: 'Off. Part of Textward Pro',
    },
    reportsEnabled: {
      title: 'Mistake reports',
      detail: 'Redacted, only when you send one',
    },
    diagnosticsEnabled: {
      title: 'Usage diagnostics',
      detail: 'Counts only, never messages',
    },
    crashReportsEnabled: {
      title: 'Crash reports',
      detail: 'Error details, never messages',
    },
  },
  theme: {title: 'Theme', system: 'System', light: 'Light', dark: 'Dark'},
  codes: 'Codes',
  clipboardAutoClear: {
    title: 'Clear copied codes',
    detail: '60 seconds after you copy one',
    note: 'While you’re in another app, Textward can’t see the clipboard, so this may also erase something you copied after the code.',
  },
} as const;
