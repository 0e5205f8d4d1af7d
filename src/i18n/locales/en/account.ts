export const account = {
  title: 'Account',
  createdAt: 'Created {{date}}',
  groups: { data: 'Your data', sessions: 'Sessions' },
  unsent: {
    appeals_one: '{{count}} unsent appeal',
    appeals_other: '{{count}} unsent appeals',
    drafts_one: '{{count}} draft',
    drafts_other: '{{count}} drafts',
  },
  export: {
    title: 'Export my data',
    description:
      'One archive with your profile, appeals, files, replies, appointments and quiz results',
    saved: 'Archive saved',
    failed: 'The archive was not saved',
  },
  signOut: {
    thisDevice: {
      title: 'Sign out',
      question: 'Sign out?',
      explanation:
        'The appeals that you have filed will still be handled. Sign in again to see them.',
    },
    allDevices: {
      title: 'Sign out on all devices',
      question: 'Sign out on all devices?',
      explanation: 'Every phone, this one included, will need a new code from your e-mail.',
    },
    confirm: 'Sign out',
    unsentConsequence:
      'Nothing is sent while you are signed out. To continue, sign in on this phone with the same address.',
  },
  deletion: {
    title: 'Account deletion',
    action: 'Delete account',
    introduction:
      'You will lose access to your appeals and their replies. If you need them, export your data first.',
    removed: 'What is deleted',
    kept: 'What stays',
    profile: {
      title: 'Your profile',
      description: 'With its notifications, inspection subscriptions and quiz results',
    },
    appointments: {
      title: 'Appointments',
      description: 'Upcoming ones are cancelled, and past ones are anonymised',
    },
    localData: {
      title: 'Data on your phones',
      description: 'Drafts, unsent appeals, favorites and cached files',
    },
    filedAppeals: {
      title: 'Filed appeals',
      description:
        'They are official records, and stay in the archive until their retention period ends',
    },
    openAppeals: {
      title: 'Appeals under review',
      description: 'They are still handled, and the reply goes to your postal address',
    },
    unsentConsequence: 'Whatever is unsent will be deleted, and no office will receive it.',
    awaitExport: 'You can delete the account once the export has finished.',
    question: 'Delete the account?',
    explanation: 'This cannot be undone. A new account on the same address will start empty.',
    confirm: 'Delete permanently',
  },
};
