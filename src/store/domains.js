import account from './account';
import app from './app';
import billing from './billing';
import breakAlerts from './breakAlerts';
import data from './data';
import experiments from './experiments';
import health from './health';
import reminders from './reminders';
import review from './review';
import session from './session';
import settings from './settings';
import sound from './sound';
import suggestion from './suggestion';
import watch from './watch';
import windDown from './windDown';

/**
 * Every part is optional.
 *
 * @typedef {object} Domain
 * @property {Function} [reducer] its state, under the domain's name
 * @property {(listen: Function) => void} [listen] given `startListening`, once a store
 * @property {Function} [restore] a thunk creator, awaited in the order below before the first screen
 * @property {Function} [resume] a thunk creator, run once the first screen is up
 * @property {Function} [erase] a thunk creator, awaited once "Delete all data" has emptied the tables; it may run twice
 * @property {boolean} [outlivesErasing] keeps its state through "Delete all data"
 */

/** @type {Object<string, Domain>} */
export const DOMAINS = {
  app,
  settings,
  data,
  billing,
  session,
  suggestion,
  windDown,
  sound,
  breakAlerts,
  reminders,
  experiments,
  review,
  health,
  account,
  watch,
};
