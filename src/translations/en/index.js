import account from './account';
import askAi from './askAi';
import common from './common';
import data from './data';
import experiments from './experiments';
import feedback from './feedback';
import health from './health';
import now from './now';
import onboarding from './onboarding';
import player from './player';
import reminders from './reminders';
import review from './review';
import settings from './settings';
import sound from './sound';
import storage from './storage';
import unlock from './unlock';
import watch from './watch';
import windDown from './windDown';

export default {
  account,
  askAi,
  common,
  data,
  experiments,
  feedback,
  health,
  now,
  onboarding,
  player,
  reminders,
  review,
  settings,
  sound,
  storage,
  unlock,
  watch,
  windDown,
};
