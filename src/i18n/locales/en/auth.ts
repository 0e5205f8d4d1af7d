export const auth = {
  email: {
    title: 'Sign in',
    heading: 'Your appeals in one place',
    description: 'Enter your e-mail and we will send you a code. No password is needed.',
    label: 'E-mail',
    invalid: 'Enter one address, such as name@example.org',
    submit: 'Get a code',
    privacyNotice: 'How your data is used',
  },
  code: {
    title: 'Confirmation',
    heading: 'Check your e-mail',
    description: 'We sent a 6-digit code to',
    label: 'Code from the e-mail',
    incomplete: 'Enter all 6 digits.',
    submit: 'Confirm',
    resend: 'Send a new code',
    resendCountdown: 'New code in {{seconds}} s',
    resent: 'New code sent',
    hint: 'The code works for 10 minutes. If there is no message, look in your spam folder.',
  },
  sessionEnd: {
    expired: 'Your session has ended. Sign in again: your drafts and unsent appeals are kept.',
    signedOut: 'You have signed out',
    accountDeleted: 'Account deleted',
  },
};
