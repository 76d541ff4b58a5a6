import * as z from 'zod';
import {readEmail} from '../src/rules/credentials.js';
import {REQUEST_DEADLINE_MS} from '../src/variables/ai.js';

// Leaves time for the refusal to reach the app before it gives up.
const LONGEST_MODEL_WAIT_MS = REQUEST_DEADLINE_MS - 3000;

export const SECRET_LENGTH = 32;

const whole = (least, most) => z.coerce.number().int().min(least).max(most);

const emails = z.string().transform((list, context) => {
  try {
    return (list.match(/[^\s,;]+/g) ?? []).map(readEmail);
  } catch {
    context.addIssue('expected emails, separated by commas');
  }
});

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address')
    .optional(),
  SERVER_SECRET: z.string().min(SECRET_LENGTH).optional(),
  DAILY_QUOTA: whole(1, 1e9).default(20),
  REVOKED_USERS: emails.default([]),
  TRUSTED_PROXIES: whole(0, 10).default(0),
  MODEL_URL: z.url({protocol: /^https?$/}).optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: whole(1, LONGEST_MODEL_WAIT_MS).default(
    LONGEST_MODEL_WAIT_MS,
  ),
});

/** Checks the environment. A variable that is blank counts as unset. */
export function readServerSettings(env) {
  const {data, error} = schema.safeParse(
    Object.fromEntries(
      Object.keys(schema.shape).map((name) => [
        name,
        env[name]?.trim() || undefined,
      ]),
    ),
  );
  if (error) {
    throw new Error(
      error.issues.map(({path, message}) => `${path}: ${message}`).join('\n'),
    );
  }
  return data;
}
