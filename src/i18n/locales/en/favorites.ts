export const favorites = {
  add: 'Add to Favorites',
  remove: 'Remove from Favorites',
  swipeAction: 'Remove',
  removed: 'Removed from Favorites',
  saveFailed: 'Not saved for offline reading. {{reason}}',
  unpublished:
    'This is no longer published and may be out of date. You are reading your saved copy.',
  kindLabel: 'Which favorites to show',
  kinds: { news: 'News', library: 'Library', samples: 'Samples' },
  status: { saved: 'Saved offline', saving: 'Saving…', notSaved: 'Not saved offline' },
  unsaved: {
    title: 'Some files are not saved',
    hint: 'Until they are, they open only with an internet connection.',
  },
  empty: {
    title: 'Nothing here yet',
    news: {
      hint: 'Tap the star on a news item to keep its text and photos for offline reading.',
      action: 'Go to News',
    },
    library: {
      hint: 'Tap the star on a document to keep it for offline reading.',
      action: 'Go to the Library',
    },
    samples: {
      hint: 'Tap the star on a sample to have it with you offline.',
      action: 'Go to Samples',
    },
  },
};
