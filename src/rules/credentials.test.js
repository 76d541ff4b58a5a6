import {readCredentials, readEmail} from './credentials.js';

test.each([
  ' First-Last@Example.COM\n',
  'first-last @example. com',
  'first–last@example.com',
  'ｆｉｒｓｔ－ｌａｓｔ＠example.com',
  '\ufeff\u200bfirst-last@example.com\u00a0\u202c',
])('%j is the same email as the clean one', (typed) => {
  expect(readEmail(typed)).toBe('first-last@example.com');
});

test('an email keeps what tells people apart', () => {
  expect(readEmail('Ü.ser+rest@example.com')).toBe('ü.ser+rest@example.com');
  expect(readEmail('u\u0308’ser@example.com')).toBe("ü'ser@example.com");
});

test.each(['', 'user', '@example.com', 'a@b@c', 'A <a@example.com>', null])(
  '%j is not an email',
  (typed) => expect(() => readEmail(typed)).toThrow('account.failure.email'),
);

test.each([
  '10AB-CDEF-GH23',
  '10abcdefgh23',
  ' 10ab cdef\tgh23\r\n',
  '10AB—CDEF‑GH23',
  'lOAB-CDEF-GH23',
  'IoAB-CDEF-GH23',
])('%j is the same code as the clean one', (accessCode) => {
  expect(readCredentials({email: 'a@b.c', accessCode}).accessCode).toBe(
    '10ABCDEFGH23',
  );
});
