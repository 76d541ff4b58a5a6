import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {readCredentials} from '../../src/rules/credentials.js';
import {MINUTE_MS} from '../../src/variables/limits.js';
import {Refusal} from '../refusals.js';

const limitFailures = (limit, keyOf) =>
  rateLimit({
    limit,
    windowMs: 15 * MINUTE_MS,
    skipSuccessfulRequests: true,
    keyGenerator: (request) => keyOf(ipKeyGenerator(request.ip), request.body),
    handler: (request, response, next) => next(new Refusal('attempts')),
  });

export const signIn = (identity) => [
  // Wide for an address, as a whole office may share one.
  limitFailures(100, (address) => address),
  // Never by email alone, or a stranger could lock its owner out.
  limitFailures(
    10,
    (address, body) =>
      `${address} ${identity.userIdOf(readCredentials(body).email)}`,
  ),
  (request, response) => {
    const account = identity.signIn(readCredentials(request.body));
    if (!account) {
      throw new Refusal('credentials');
    }
    response.set('Cache-Control', 'no-store').json(account);
  },
];
