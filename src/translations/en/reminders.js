export default {
  title: 'Reminders',
  main: {
    label: 'Notifications',
    hint: 'Your reminders, and the end of a break when your phone is locked.',
    denied: 'Allow in system settings',
    open: 'Open notification settings',
    off: 'No reminder will come while notifications are off.',
  },
  exact: {
    text: 'Android may show a reminder, or the end of a break, up to an hour late. Exact alarms keep them on time.',
    allow: 'Allow exact alarms',
  },
  add: 'Add a reminder',
  edit: '{{when}}. Change the reminder for “{{title}}”',
  remove: 'Remove this reminder',
  choose: 'Which break?',
  time: 'Time',
  timeIs: '{{label}}: {{time}}',
  days: 'Days',
  when: '{{time}} · {{days}}',
  everyDay: 'Every day',
  workdays: 'Monday to Friday',
  weekdays: {
    1: {short: 'Mon', long: 'Monday'},
    2: {short: 'Tue', long: 'Tuesday'},
    3: {short: 'Wed', long: 'Wednesday'},
    4: {short: 'Thu', long: 'Thursday'},
    5: {short: 'Fri', long: 'Friday'},
    6: {short: 'Sat', long: 'Saturday'},
    7: {short: 'Sun', long: 'Sunday'},
  },
  held: {
    locked: 'Not sent: this break needs the unlock.',
    paused: 'Not sent this week: you paused this break.',
  },
  runsOut:
    'This phone has room for all your reminders only until {{day}}. Open the app on another day before then and they go on.',
  plan: {
    pause: "Pause today's plan",
    resume: "Resume today's plan",
    question: 'What leaves no room today?',
    effect: 'Reminders stay quiet until midnight. You can still take a break.',
    reasons: {time: 'No time', caregiving: 'Caregiving', other: 'Other'},
    paused: "Today's plan is paused until midnight.",
    next: 'Next reminder: {{title}}, {{day}} at {{time}}.',
    noNext: 'No reminder is on. You can set one in Settings.',
  },
  lockedPhone: {
    text: 'With notifications off, a locked phone will not signal the end of a text or silent break.',
    turnOn: 'Turn on notifications',
  },
  channels: {
    reminders: 'Reminders',
    breakEnd: 'End of a break',
    quietBreakEnd: 'End of a break, without sound',
    breakRunning: 'Break under way',
  },
  body: {
    break: 'A short break is here if you have room for it.',
    windDown: 'Three minutes to close the workday, when you are ready.',
  },
  ranOut: {
    title: 'Open Workday Break to keep your reminders',
    body: 'Your phone can hold only so many ahead. Opening the app sets the next ones.',
  },
  ended: {
    title: 'Your break is over',
    body: 'Come back in your own time.',
  },
  running: {
    title: 'Your break is under way',
    body: 'Open the app to pause or end it.',
  },
  failure: {
    time: 'Enter a time, with hours and minutes.',
    weekdays: 'Choose at least one day.',
    tooMany:
      'That would make {{wanted}} reminders a week, and a phone can hold {{limit}}. Choose fewer days, or switch another reminder off.',
    schedule:
      'Your reminders are saved, but the phone did not take the change. The app tries again each time you open it.',
    endAlert:
      'The phone did not take the notification for the end of this break. Keep the app open to hear or feel the end.',
    playback:
      'This break may go quiet if the phone locks. Keep the app open to hear all of it.',
  },
};
