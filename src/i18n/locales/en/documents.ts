export const documents = {
  category: 'Category',
  documentCount_one: '{{count}} document',
  documentCount_other: '{{count}} documents',
  headings: { documents: 'Documents', recent: 'Recently updated' },
  search: {
    label: 'Search by title',
    inCategory: 'Search this category',
    emptyHint: 'Check the spelling, or type only the beginning of a word.',
  },
  empty: { title: 'No documents yet', hint: 'Come back later, or pull down to refresh.' },
  detail: {
    title: 'Document',
    updatedAt: 'Updated {{date}}',
    open: 'Open document',
    download: 'Download',
    downloaded: 'File saved',
    share: 'Send or print',
  },
  sample: {
    title: 'Appeal from this sample',
    hint: 'We will put the text into the form. Add your own details before you send it.',
    start: 'Start an appeal',
  },
};
