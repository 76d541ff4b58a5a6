import {createHmac, createSecretKey, timingSafeEqual} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {findSecret} from './secret.js';

// Crockford's base 32, which leaves out letters that look like digits. 12 of them hold 60 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 12;
const TOKEN_LIFE = '12h';

/** Codes, user ids and tokens, all computed from the secret. Emails and codes come in normalised. */
export function createIdentity(settings) {
  const secret = findSecret(settings);
  const hash = (purpose, text) =>
    createHmac('sha256', secret).update(`${purpose}:${text}`).digest();
  const userIdOf = (email) => hash('user', email).toString('hex', 0, 16);
  const codeOf = (email) =>
    Array.from(
      hash('code', email).subarray(0, CODE_LENGTH),
      (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length],
    ).join('');
  const tokenKey = createSecretKey(hash('token', 'key'));
  const revoked = new Set(settings.REVOKED_USERS.map(userIdOf));

  return {
    userIdOf,

    accessCodeOf: (email) => codeOf(email).match(/.{4}/g).join('-'),

    /** `{userId, identityToken}`, or null if the credentials are not good. */
    signIn({email, accessCode}) {
      const userId = userIdOf(email);
      // Hashed again, as the comparison needs equal lengths.
      const matches = timingSafeEqual(
        hash('compare', accessCode),
        hash('compare', codeOf(email)),
      );
      if (!matches || revoked.has(userId)) {
        return null;
      }
      const options = {subject: userId, expiresIn: TOKEN_LIFE};
      return {userId, identityToken: jwt.sign({}, tokenKey, options)};
    },

    /** The user whose token this is, or null. */
    ownerOf(token) {
      try {
        const {sub} = jwt.verify(token, tokenKey, {algorithms: ['HS256']});
        return revoked.has(sub) ? null : sub;
      } catch {
        return null;
      }
    },
  };
}
