export const device = {
  notificationChannel: 'Обращения, приём и проверки',
  userPosition: 'Вы здесь',
};
