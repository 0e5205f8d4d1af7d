export const navigation = {
  tabBar: 'Разделы',
  sections: {
    News: { tab: 'Новости', title: 'Новости', description: 'О работе прокуратуры' },
    Appeals: { tab: 'Обращения', title: 'Обращения', description: 'Подача и ход рассмотрения' },
    Contacts: { tab: 'Контакты', title: 'Контакты', description: 'Адреса, часы и маршруты' },
    Register: { tab: 'Реестр', title: 'Реестр проверок', description: 'Проверки и сводный план' },
    Library: {
      tab: 'Документы',
      title: 'Библиотека документов',
      description: 'Законы, приказы и памятки',
    },
    Samples: { tab: 'Образцы', title: 'Образцы документов', description: 'Жалобы и заявления' },
    Favorites: { tab: 'Избранное', title: 'Избранное', description: 'Доступно без интернета' },
    Quiz: { tab: 'Викторина', title: 'Викторина', description: 'Знаете ли вы свои права' },
    Settings: { tab: 'Настройки', title: 'Настройки', description: 'Тема, язык и вкладки' },
    More: { tab: 'Ещё', title: 'Ещё', description: 'Профиль и другие разделы' },
  },
  more: {
    account: 'Профиль',
    signInHint: 'Чтобы подавать обращения и записываться на приём',
    sections: 'Другие разделы',
  },
  crash: {
    title: 'На этом экране произошёл сбой',
    hint: 'Черновики и неотправленные обращения сохранены.',
    goBack: 'Вернуться назад',
  },
  startupFailure: {
    title: 'Не удалось запустить приложение',
    hint: 'Его данные не открываются. Проверьте, есть ли на телефоне место, и повторите попытку.',
  },
};
