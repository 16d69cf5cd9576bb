export const subscription = {
  title: 'Textward Pro',
  tagline: 'A second check on every text',
  tier: {basic: 'Basic', trial: 'Pro trial', pro: 'Pro', expired: 'Basic'},
  feature: {
    copy: 'One-tap code copy',
    localWarnings: 'On-device scam warnings',
    cloudChecks: 'Cloud scam checks',
    purposes: 'What each code is for',
    alerts: '“Do not share” alerts',
  },
  inBothPlans: '{{feature}}: in Basic and Pro',
  inProOnly: '{{feature}}: in Pro only',
  cloudChecks: 'Cloud checks',
  cloudDisclosure:
    'Sends the text and sender of new messages to Textward, encrypted. Codes are hidden and no text is kept.',
  trialTerms: 'The trial ends by itself.',
  startTrial: 'Start 14-day trial',
  subscribe: 'Subscribe yearly',
  subscribeWithPrice: 'Subscribe yearly · {{price}}',
  restore: 'Restore',
  continueBasic: 'Continue with Basic',
  done: 'Done',
  trialStarted: 'Your 14-day trial has started',
  purchaseConfirmed: 'Purchase confirmed',
  plan: {
    basic: {title: 'Basic', detail: 'Texts are checked on this phone only'},
    trial: {
      title_one: 'Trial: 1 day left',
      title_other: 'Trial: {{count}} days left',
      detail: 'Ends on {{date}}. You won’t be charged.',
    },
    trialEnded: {
      title: 'Your trial has ended',
      detail: 'You’re on Basic, and all your messages are still here.',
    },
    pro: {title: 'Pro is active', detail: 'Paid until {{date}}'},
    proEnded: {
      title: 'Pro has ended',
      detail: 'You’re on Basic, and all your messages are still here.',
    },
    pending: {
      title: 'Confirming your purchase',
      detail: 'Pro is on while Textward checks your receipt.',
    },
    provisional: {
      title: 'Pro is on for now',
      detail:
        'Your purchase isn’t confirmed yet. Textward keeps trying, and Pro stays on until {{date}}.',
    },
    overdue: {
      title: 'Purchase not confirmed yet',
      detail: 'Textward keeps trying, and Pro starts as soon as it succeeds.',
    },
    rejected: {
      title: 'Purchase couldn’t be verified',
      detail: 'If you were charged, try Restore or ask the store for a refund.',
    },
  },
  notice: {
    notConfigured:
      'This version of Textward has no cloud service, so Pro isn’t available. Everything in Basic works.',
    offline: 'Offline. Connect to the internet to change your plan.',
    signingIn: 'Signing in…',
    signInFailed: 'Textward couldn’t sign in. Everything in Basic still works.',
    trialUsed: 'This account has already used its free trial.',
    purchasesUnavailable:
      'Purchases aren’t available in this version of Textward.',
    nothingToRestore: 'The store found no subscription to restore.',
    storeFailed: 'The store couldn’t complete that. Try again in a moment.',
    backendFailed: 'Textward’s service didn’t answer. Try again in a moment.',
  },
  offer: {
    title: 'Try Pro free for 14 days',
    message: 'Your texts are sorted. Pro adds a second check on each new one.',
    cloudChecks: 'Catches scams that the phone alone can miss',
    purposes: 'Login, payment or account change, at a glance',
    alerts: 'A clear warning on the codes that thieves want',
    terms: 'No payment needed. The trial ends by itself.',
    accept: 'See the free trial',
    decline: 'Not now',
  },
} as const;
