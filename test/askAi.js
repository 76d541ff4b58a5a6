import {fireEvent, screen} from '@testing-library/react-native';
import {launchOnboarded} from './launch';
import {renderApp, tap, wait} from './renderApp';

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export async function openAskAi(settings) {
  const store = await renderApp(await launchOnboarded(settings));
  await tap('Suggest');
  await tap('Ask AI');
  return store;
}

export async function signIn(email = 'user@example.com', code = 'ABCD-1234') {
  type('Email', email);
  type('Access code', code);
  await tap('Sign in');
  await wait(0.1);
}

/** Types a question and waits for its preview. */
export async function write(question) {
  type('Question', question);
  await wait(1);
}
