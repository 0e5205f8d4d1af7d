export const content = {
  imageFailed: 'The picture could not be loaded. Check your internet connection.',
  download: {
    progress: 'Downloading',
    percent: 'Downloading: {{percent}}%',
    cancel: 'Cancel download',
    failed: 'Not downloaded. {{reason}}',
  },
};
