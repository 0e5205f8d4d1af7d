export const settings = {
  groups: { general: 'General', data: 'Data and privacy' },
  theme: { title: 'Theme', light: 'Light', dark: 'Dark', system: 'System' },
  language: { title: 'Language', system: 'Same as the phone', ru: 'Русский', en: 'English' },
  notifications: { title: 'Notifications', description: 'Answers and reminders' },
  tabs: {
    title: 'Tab bar',
    description: 'Sections and their order',
    hint: 'Keep {{min}} to {{max}} tabs at the bottom of the screen. To reorder, hold a tab’s handle and drag.',
    inBar: 'In the tab bar: {{tabCount}} of {{max}}',
    inMore: 'Listed in More',
    alwaysLast: 'Always last',
    add: 'Add {{title}}',
    remove: 'Remove {{title}}',
    drag: 'Reorder {{title}}',
    moveUp: 'Move {{title}} up',
    moveDown: 'Move {{title}} down',
    tooFew: 'Keep at least {{min}} tabs. Add another one first.',
    tooMany: 'The bar holds at most {{max}} tabs. Remove one first.',
  },
  cache: {
    title: 'Clear cache',
    question: 'Clear the cache?',
    explanation:
      'News and documents will load again when you are online. Drafts, unsent appeals and favorites stay.',
    cleared: 'Cache cleared',
  },
  about: {
    title: 'About',
    description: 'Version and privacy notice',
    version: 'Version {{version}}',
    summary:
      'Appeal to the prosecution service, track the answer, book a visit and search the register of inspections.',
    privacyNotice: 'Privacy notice',
    operator: 'Operator of personal data',
  },
};
