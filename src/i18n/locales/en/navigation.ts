export const navigation = {
  tabBar: 'Sections',
  sections: {
    News: { tab: 'News', title: 'News', description: 'From the prosecution service' },
    Appeals: { tab: 'Appeals', title: 'Appeals', description: 'File and track your appeals' },
    Contacts: { tab: 'Contacts', title: 'Contacts', description: 'Offices, hours and routes' },
    Register: {
      tab: 'Register',
      title: 'Register',
      description: 'Inspections and the yearly plan',
    },
    Library: { tab: 'Library', title: 'Document Library', description: 'Laws, orders and guides' },
    Samples: { tab: 'Samples', title: 'Sample Documents', description: 'Complaints and requests' },
    Favorites: { tab: 'Favorites', title: 'Favorites', description: 'Saved to read offline' },
    Quiz: { tab: 'Quiz', title: 'Quiz', description: 'Do you know your rights?' },
    Settings: { tab: 'Settings', title: 'Settings', description: 'Theme, language and tabs' },
    More: { tab: 'More', title: 'More', description: 'Account and other sections' },
  },
  more: {
    account: 'Account',
    signInHint: 'To file appeals and book appointments',
    sections: 'Other sections',
  },
  crash: {
    title: 'This screen stopped working',
    hint: 'Your drafts and unsent appeals are safe.',
    goBack: 'Go back',
  },
  startupFailure: {
    title: 'The app could not start',
    hint: 'Its data could not be opened. Check that the phone has free space and try again.',
  },
};
