/** Text that the OS shows by itself: the app's name, and the purpose of each iOS permission. */
export const nativeStrings = {
  en: {
    android: { app_name: 'Otklik' },
    ios: {
      CFBundleDisplayName: 'Otklik',
      NSCameraUsageDescription: 'Otklik uses the camera to photograph a document for your appeal.',
      NSPhotoLibraryUsageDescription: 'Otklik attaches the photos that you choose to your appeal.',
      NSPhotoLibraryAddUsageDescription:
        'Otklik saves the news photos and videos that you download to your library.',
      NSLocationWhenInUseUsageDescription:
        'Otklik uses your approximate location to show the nearest offices. It is not sent to the prosecution service.',
    },
  },
  ru: {
    android: { app_name: 'Отклик' },
    ios: {
      CFBundleDisplayName: 'Отклик',
      NSCameraUsageDescription: 'Камера нужна, чтобы сфотографировать документ для обращения.',
      NSPhotoLibraryUsageDescription:
        'Доступ нужен, чтобы приложить к обращению выбранные вами фото.',
      NSPhotoLibraryAddUsageDescription:
        'Доступ нужен, чтобы сохранять в медиатеку фото и видео из новостей.',
      NSLocationWhenInUseUsageDescription:
        'Примерная геопозиция нужна, чтобы показать ближайшие прокуратуры. В прокуратуру она не передаётся.',
    },
  },
};
