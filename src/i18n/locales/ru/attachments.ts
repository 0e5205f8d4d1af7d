export const attachments = {
  label: 'Вложения',
  counter: '{{fileCount}} из {{maxCount}}',
  hint: 'PDF, JPG, PNG или DOCX, до {{maxSize}} каждый',
  open: 'Открыть {{fileName}}',
  share: 'Поделиться: {{fileName}}',
  downloading: 'Загружаем: {{fileName}}',
  saved: 'Файл сохранён',
  previewFailed: 'Не удалось открыть файл',
  cameraDenied: 'Чтобы сделать снимок, разрешите «Отклику» доступ к камере в настройках телефона.',
  sources: {
    files: { title: 'Файлы', label: 'Файлы: приложить документ' },
    photos: { title: 'Фото', label: 'Фото: приложить из галереи' },
    camera: { title: 'Камера', label: 'Камера: сделать снимок' },
  },
  removal: { label: 'Убрать {{fileName}}', title: 'Убрать этот файл?', confirm: 'Убрать' },
  rejections: {
    tooMany: 'Файл «{{fileName}}» не добавлен: больше файлов приложить нельзя.',
    tooLarge: 'Файл «{{fileName}}» занимает {{size}}, а можно не больше {{maxSize}}.',
    unsupportedType: 'Файл «{{fileName}}» пуст или сохранён не в формате PDF, JPG, PNG или DOCX.',
    diskFull: 'Файл «{{fileName}}» не добавлен: на телефоне нет места.',
    unreadable: 'Не удалось прочитать файл «{{fileName}}». Выберите его ещё раз.',
  },
};
