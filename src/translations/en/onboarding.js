export default {
  promise: 'Short breaks that fit your day, and a way to close it.',
  selfHelp: {
    title: 'Everyday self-help',
    text: 'This is not medical care, diagnosis, treatment or full therapy.',
  },
  stop: {
    title: 'Stop if uncomfortable',
    text: 'Every step is an invitation. You can leave one out, or end a break at any time.',
  },
  privacy: {
    title: 'Private and offline',
    text: 'Your records stay on this device. Breaks need no account.',
  },
  notifications: 'Notifications',
  notificationsHint:
    'Only the reminders you set, and the end of a break when your phone is locked.',
  accept: 'Accept',
};
