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
  deleteCodes: {
    title: 'Delete codes after 24 hours',
    detailOff: 'Only codes that arrive from now on',
    detailOn: 'Only codes since you turned it on',
    confirmTitle: 'Delete new codes after a day?',
    confirmMessage:
      'Texts with a code that arrive from now on are deleted from this phone for good after 24 hours. Textward keeps the ones you marked, ones with a scam warning, ones from your contacts and ones that are still valid.',
    confirm: 'Turn on',
  },
  messages: 'Messages',
  notifications: {
    title: 'Notifications',
    content: 'What notifications show',
    sender: {
      title: 'Sender only',
      summary: 'Show the sender only',
      detail: 'Who wrote, and the category',
    },
    text: {
      title: 'Text',
      summary: 'Show the text, but not codes',
      detail: 'Messages too, but never codes',
    },
    textAndCodes: {
      title: 'Text and codes',
      summary: 'Show text and codes',
      detail: 'Visible to anyone near your screen',
    },
    note: 'Copy works from a code’s notification with every choice. Your lock screen may show notifications in full.',
    system: 'On this phone',
    systemSettings: 'Sound and lock screen',
    systemSettingsDetail: 'Opens Android’s notification settings',
    disabled: 'Notifications are off, so new texts arrive silently.',
    disabledDetail: 'Turned off in Android',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'Codes in one tap. Scams called out.',
    goodToKnow: 'Good to know',
    disclaimerTitle: 'Textward can be wrong',
    disclaimer:
      'It helps you decide, but it can miss a scam or flag a real message. Check with the sender through their own app or website before you act.',
    credits: 'Data credits',
    creditsNote:
      'Scam detection was built with these public collections of texts.',
    datasets: {
      ccBy: {
        title: 'Licensed under CC BY 4.0',
        authors:
          'Agarwal et al. (IMC 2025) · Mishra and Soni · Almeida and Gómez Hidalgo · Scott Lee Chua',
      },
      mit: {
        title: 'Licensed under MIT',
        authors:
          'Nahapetyan et al. · Wang et al. · C-Feni · junioralive · ssivakorn',
      },
    },
  },
} as const;
