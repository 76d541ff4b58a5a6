export const SCREENS = {
  onboarding: 'Onboarding',
  tabs: 'Tabs',
  player: 'Player',
  feedback: 'Feedback',
  windDown: 'WindDown',
  experiment: 'Experiment',
  askAi: 'AskAi',
  unlock: 'Unlock',
};

export const TABS = {
  now: 'Now',
  experiments: 'Experiments',
  review: 'Review',
  settings: 'Settings',
};
