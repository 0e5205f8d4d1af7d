export const content = {
  imageFailed: 'Не удалось загрузить изображение. Проверьте подключение к интернету.',
  download: {
    progress: 'Скачивание',
    percent: 'Скачиваем: {{percent}}%',
    cancel: 'Отменить скачивание',
    failed: 'Не удалось скачать. {{reason}}',
  },
};
