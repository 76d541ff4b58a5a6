import sample from './sampleWatch';

export default {
  title: 'Watch',
  paired:
    'A watch is paired. It keeps its breaks and feelings until you sync them.',
  unpaired:
    'No watch is paired. Install Workday Break on an Apple Watch or a Wear OS watch to take a break from your wrist.',
  switches: {
    syncBreaks: 'Sync breaks',
    syncFeelings: 'Sync feelings',
    syncPlans: 'Sync plans',
  },
  hints: {
    syncBreaks: 'Breaks finished on the watch count in Review.',
    syncFeelings: 'How they felt. A feeling shows once its break is synced.',
    syncPlans: 'The watch gets your plan pauses, decisions and reminders.',
  },
  never: 'Experiments, notes and health data never go to the watch.',
  unreadable_one:
    'A message from the watch could not be read and was set aside. Check that both apps are up to date.',
  unreadable_other:
    '{{count}} messages from the watch could not be read and were set aside. Check that both apps are up to date.',
  off: 'Watch sync is off for breaks, so new ones on your watch are not counted here.',
  turnOn: 'Sync watch breaks',
  sample,
};
