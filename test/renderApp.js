import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../App';
import {createAppStore} from '../src/store/createAppStore';
import {pass} from './launch';

export const wait = (seconds) => act(() => pass(seconds));

/** Renders the whole app, on a store from `launch` or on a new one. */
export async function renderApp(store = createAppStore()) {
  render(<App store={store} />);
  await wait();
  await wait();
  return store;
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await wait();
  await wait();
}
