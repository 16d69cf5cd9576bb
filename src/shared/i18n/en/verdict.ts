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
    sign_up: 'Sign-up',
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
    urgency: {
      title: 'Rushes you',
      detail: 'Urgent wording pushes you to act before you think',
    },
    payment_request: {
      title: 'Asks for money',
      detail: 'It wants you to pay or transfer something',
    },
    lookalike_sender: {
      title: 'Lookalike sender',
      detail: 'The name imitates a bank with similar characters',
    },
    code_request: {
      title: 'Asks for your code',
      detail: 'Anyone who has the code can act as you',
    },
  },
} as const;
