export const device = {
  notificationChannel: 'Appeals, appointments and inspections',
  userPosition: 'You are here',
};
