export const stories = {
  title: 'Stories',
  newStory: '{{title}}, new story',
  viewedStory: '{{title}}, viewed story',
  position: 'Slide {{number}} of {{total}}',
  previous: 'Previous slide',
  next: 'Next slide',
  pause: 'Pause',
  resume: 'Resume',
  unpublished: 'This story is no longer published.',
};
