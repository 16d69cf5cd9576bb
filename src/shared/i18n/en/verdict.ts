export const verdict = {
  category: {
    otp: 'OTP',
    suspicious: 'Suspicious',
    review: 'Review',
    safe: 'Safe',
  },
  purpose: {
    login: 'Login',
    payment: 'Payment',
    account_change: 'Account change',
    signup: 'Sign-up',
    delivery: 'Delivery',
    unknown: 'Verification',
  },
  reason: {
    shortened_link: {
      title: 'Shortened link',
      detail: 'It hides where it really leads',
    },
    ip_link: {
      title: 'Link with no name',
      detail: 'It leads to a bare number, not a company’s website',
    },
    lookalike_link: {
      title: 'Lookalike address',
      detail: 'The link is made to pass for a website you trust',
    },
    brand_mismatch: {
      title: 'Not the company’s website',
      detail: 'The text names a company, but the link leads somewhere else',
    },
    risky_domain: {
      title: 'Throwaway website',
      detail: 'Scammers often use this kind of web address',
    },
    app_download: {
      title: 'Installs an app',
      detail: 'The link downloads an app from outside the Play Store',
    },
    disguised_link: {
      title: 'Disguised link',
      detail: 'It is written oddly to get past scam filters',
    },
    chat_link: {
      title: 'Moves you to a chat app',
      detail: 'Scammers like to carry on where your carrier can’t stop them',
    },
    unknown_sender_link: {
      title: 'Link from a private number',
      detail: 'Companies rarely send links from an ordinary phone number',
    },
    email_sender_link: {
      title: 'Link from an email address',
      detail: 'Companies don’t send texts from an email address',
    },
    lookalike_sender: {
      title: 'Lookalike sender',
      detail: 'The name imitates a bank with similar characters',
    },
    disguised_text: {
      title: 'Disguised letters',
      detail: 'Odd characters are mixed in to get past scam filters',
    },
    urgency: {
      title: 'Rushes you',
      detail: 'Urgent wording pushes you to act before you think',
    },
    payment_request: {
      title: 'Asks for money',
      detail: 'It wants you to pay or transfer something',
    },
    code_request: {
      title: 'Asks for your code',
      detail: 'Anyone who has the code can act as you',
    },
    details_request: {
      title: 'Asks for your details',
      detail: 'It wants your card, password or personal details',
    },
    account_pretext: {
      title: 'Claims an account problem',
      detail: 'Check in the company’s own app, not through this text',
    },
    activity_pretext: {
      title: 'Alarms you about a payment or login',
      detail:
        'Fake alerts make you hurry to cancel something that never happened',
    },
    billing_pretext: {
      title: 'Claims a billing problem',
      detail: 'Check your bill in the company’s own app or website',
    },
    parcel_pretext: {
      title: 'Claims a delivery problem',
      detail: 'Check with the shop or the courier’s own website',
    },
    toll_pretext: {
      title: 'Claims an unpaid toll or fine',
      detail: 'Real ones usually come by mail, not by text',
    },
    tax_pretext: {
      title: 'Mentions a tax, refund or benefit',
      detail: 'Check on the official website, not through this text',
    },
    prize_pretext: {
      title: 'Promises a prize or reward',
      detail: 'Surprise winnings are a common way to get your details',
    },
    job_pretext: {
      title: 'Offers easy work',
      detail: 'Real employers don’t offer high pay to strangers by text',
    },
    money_pretext: {
      title: 'Offers easy money',
      detail: 'Loans, bets and investments offered by text are often scams',
    },
    new_number_pretext: {
      title: 'Claims to be family on a new number',
      detail: 'Call the number you already have for them first',
    },
    message_pretext: {
      title: 'Says something is waiting for you',
      detail: 'Fake voicemails and photos lead to harmful websites',
    },
    callback_request: {
      title: 'Pushes you to call a number',
      detail: 'Use the number on your card or bill instead',
    },
    scam_wording: {
      title: 'Reads like known scams',
      detail: 'Its wording is close to scams that people have reported',
    },
    service_wording: {
      title: 'Reads like a genuine message',
      detail: 'Its wording is close to everyday texts and real notices',
    },
  },
} as const;
