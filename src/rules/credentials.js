import * as z from 'zod/mini';
import {readerOf} from './input.js';

/** Undoes what keyboards and pasting add: wide letters, long dashes, curly apostrophes, spaces and invisible marks. */
const plain = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');

const email = z.string('email').check(
  z.overwrite((text) => plain(text).toLowerCase()),
  z.regex(/^[^@",;<>]{1,64}@[^@",;<>]{1,255}$/, 'email'),
);

// No code has an O, I or L, so those are misread digits.
const accessCode = z.string('accessCode').check(
  z.overwrite((text) =>
    plain(text)
      .toUpperCase()
      .replace(/-/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  ),
  z.minLength(1, 'accessCode'),
);

export const readEmail = readerOf('account', email);

/** The body of a sign-in, for the form and the server alike. */
export const readCredentials = readerOf(
  'account',
  z.strictObject({email, accessCode}, 'shape'),
);

export const signInReply = z.object({
  userId: z.string().check(z.minLength(1)),
  // It goes into a header.
  identityToken: z.string().check(z.regex(/^[\w.~+/=-]+$/)),
});
