import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';

/** Fills in the prompt that is on screen, as a new user with a whole quota. Resolves to the email. */
export async function signIn(app) {
  const email = `${randomUUID()}@example.com`;
  const code = execFileSync(process.execPath, ['server/accessCode.js', email]);
  await app.type('Email', email);
  await app.type('Access code', String(code).trim());
  await app.press('Sign in');
  await app.button('Sign out').waitFor();
  return email;
}
