export const documents = {
  category: 'Категория',
  documentCount_one: '{{count}} документ',
  documentCount_few: '{{count}} документа',
  documentCount_many: '{{count}} документов',
  documentCount_other: '{{count}} документа',
  headings: { documents: 'Документы', recent: 'Недавно обновлённые' },
  search: {
    label: 'Поиск по названию',
    inCategory: 'Поиск в этой категории',
    emptyHint: 'Проверьте написание или введите только начало слова.',
  },
  empty: {
    title: 'Документов пока нет',
    hint: 'Загляните позже или потяните вниз, чтобы обновить.',
  },
  detail: {
    title: 'Документ',
    updatedAt: 'Обновлён {{date}}',
    open: 'Открыть документ',
    download: 'Скачать',
    downloaded: 'Файл сохранён',
    share: 'Отправить или распечатать',
  },
  sample: {
    title: 'Обращение по образцу',
    hint: 'Мы подставим текст в форму. Перед отправкой впишите свои данные.',
    start: 'Составить обращение',
  },
};
