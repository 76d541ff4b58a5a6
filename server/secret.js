import {randomBytes} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {keptFile} from './dataFolder.js';
import {SECRET_LENGTH} from './settings.js';

/** The configured secret, else one that is made on first use and kept in the data folder. */
export function findSecret({SERVER_SECRET, DATA_DIR}) {
  if (SERVER_SECRET) {
    return SERVER_SECRET;
  }
  const path = keptFile(DATA_DIR, 'secret', (draft) =>
    writeFileSync(draft, randomBytes(SECRET_LENGTH).toString('hex'), {
      flush: true,
    }),
  );
  const secret = readFileSync(path, 'utf8').trim();
  if (secret.length < SECRET_LENGTH) {
    throw new Error(
      `${path} is damaged. Restore it, or delete it and issue new access codes.`,
    );
  }
  return secret;
}
