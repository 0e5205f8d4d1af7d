export const offices = {
  placeholder: 'Choose a region, then an office',
  changeRegion: 'Change region',
  unlisted: 'The office chosen earlier is no longer listed. Choose another.',
};
