export const news = {
  national: 'Nationwide',
  feed: {
    title: 'Latest',
    region: 'Region',
    allRegions: 'All regions',
    empty: 'No news yet',
    emptyHint: 'Come back later, or pull down to refresh.',
    emptyRegionHint: 'Choose another region, or all regions.',
  },
  detail: { title: 'News item', share: 'Share' },
  gallery: {
    title: 'Gallery',
    photo: 'Photo {{number}} of {{total}}',
    video: 'Video {{number}} of {{total}}',
  },
  viewer: {
    previous: 'Previous',
    next: 'Next',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    videoFailed: 'The video could not be played. It needs an internet connection.',
  },
  download: {
    action: 'Download to gallery',
    saved_one: '{{count}} file saved to the gallery',
    saved_other: '{{count}} files saved to the gallery',
    deniedTitle: 'No access to the gallery',
    deniedMessage:
      'Nothing was saved. To download photos and videos, allow Otklik to add them in the phone’s settings. The app will not see your other photos.',
  },
};
