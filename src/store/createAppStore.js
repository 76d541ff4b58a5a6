import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {explain} from '../rules/failure';
import {noticeRaised} from './app/slice';
import {DOMAINS} from './domains';
import {dataErased} from './events';

const erasable =
  ({reducer, outlivesErasing}) =>
  (state, action) =>
    reducer(
      dataErased.match(action) && !outlivesErasing ? undefined : state,
      action,
    );

export function createAppStore() {
  const listeners = createListenerMiddleware({
    onError: (error) => store.dispatch(noticeRaised(explain(error))),
  });
  const store = configureStore({
    reducer: Object.fromEntries(
      Object.entries(DOMAINS)
        .filter(([, domain]) => domain.reducer)
        .map(([name, domain]) => [name, erasable(domain)]),
    ),
    middleware: (defaults) =>
      defaults({
        thunk: {extraArgument: {domains: DOMAINS}},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    // A browser extension must not be able to read the user's words.
    devTools: false,
  });
  Object.values(DOMAINS).forEach((domain) =>
    domain.listen?.(listeners.startListening),
  );
  return store;
}
