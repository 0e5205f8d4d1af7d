export const stories = {
  title: 'Истории',
  newStory: '{{title}}, новая история',
  viewedStory: '{{title}}, история просмотрена',
  position: 'Слайд {{number}} из {{total}}',
  previous: 'Предыдущий слайд',
  next: 'Следующий слайд',
  pause: 'Пауза',
  resume: 'Продолжить',
  unpublished: 'Эту историю сняли с публикации.',
};
