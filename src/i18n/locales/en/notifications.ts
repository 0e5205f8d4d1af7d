export const notifications = {
  title: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} new',
  bellLabel_other: 'Notifications, {{count}} new',
  unread: 'New',
  unreadCount_one: '{{count}} new',
  unreadCount_other: '{{count}} new',
  markAllRead: 'Mark all as read',
  permissionDenied:
    'The phone blocks Otklik’s notifications. Allow them to hear of an answer while the app is closed.',
  empty: {
    title: 'No notifications yet',
    hint: 'News of your appeals, appointments and inspection subscriptions will appear here.',
  },
  appealStatuses: {
    submitted: 'Appeal submitted',
    registered: 'Appeal registered',
    inReview: 'Appeal in review',
    answered: 'Appeal answered',
    redirected: 'Appeal redirected',
    rejected: 'Appeal rejected',
    withdrawn: 'Appeal withdrawn',
  },
  kinds: {
    appealExtended: { title: 'Appeal deadline extended', body: 'No. {{registrationNo}}' },
    appealReplyRetracted: {
      title: 'Reply to your appeal retracted',
      body: 'No. {{registrationNo}}',
    },
    appointmentBooked: { title: 'Appointment booked', body: 'For {{time}}, office time' },
    appointmentReminder: { title: 'Appointment reminder', body: '{{time}}, office time' },
    appointmentCancelled: { title: 'Appointment cancelled', body: 'It was for {{time}}' },
    inspectionsChanged: { title: 'Changes in the inspection register', body: 'Tax ID {{taxId}}' },
    unknown: { title: 'New notification', body: 'Update the app to read it' },
  },
};
