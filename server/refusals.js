import {Failure} from '../src/rules/failure.js';
import {AI_LIMITS} from '../src/variables/ai.js';
import {TEXT_LIMITS} from '../src/variables/limits.js';

// Room for a question made of the longest emoji.
export const BODY_LIMIT = '32kb';

const REFUSALS = {
  json: [400, 'The body is not valid JSON in UTF-8.'],
  shape: [
    400,
    'Send an object as application/json, with only the documented fields.',
  ],
  email: [400, '"email" must be an email address.'],
  accessCode: [400, '"accessCode" must be text, and not empty.'],
  question: [
    400,
    `"question" must be text of 1 to ${TEXT_LIMITS.question} characters.`,
  ],
  candidates: [
    400,
    `"candidates" must be a list of 1 to ${AI_LIMITS.candidates} titles.`,
  ],
  unknownTitle: [400, '"candidates" has a title that is not in the catalogue.'],
  credentials: [401, 'That email and access code were not accepted.'],
  token: [401, 'The bearer token is missing, expired or not valid.'],
  notFound: [404, 'There is nothing at this address.'],
  tooLarge: [413, `The body is larger than ${BODY_LIMIT}.`],
  attempts: [429, 'Too many failed sign-ins. Try again later.'],
  quota: [429, 'The daily AI limit is reached. It resets at 00:00 UTC.'],
  internal: [500, 'The server could not answer.'],
  model: [502, 'The language model gave no usable answer.'],
  modelTimeout: [504, 'The language model did not answer in time.'],
};

export class Refusal extends Failure {
  constructor(code, cause) {
    super('server', code, {cause});
  }
}

function codeOf(error) {
  if (error instanceof Failure) {
    return error.code;
  }
  // Express marks what its body reader refuses.
  if (error.expose) {
    return error.status === 413 ? 'tooLarge' : 'json';
  }
  return 'internal';
}

/** Express knows an error handler by its four parameters. */
export function sendRefusal(error, request, response, next) {
  const code = codeOf(error);
  const [status, message] = REFUSALS[code];
  if (status >= 500 && !response.closed) {
    // Never the error's message, which can quote the question.
    const cause = error.cause ?? error;
    console.error(`${message} (${cause.status ?? cause.code ?? cause.name})`);
  }
  response.status(status).json({error: code, message});
}
