import {randomUUID} from 'node:crypto';
import {existsSync, linkSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

/**
 * The path of a file that only its owner can read. If it is missing, `fill` writes
 * a draft, which appears whole or not at all: of processes that start together, one wins.
 */
export function keptFile(folder, name, fill) {
  const path = resolve(folder, name);
  if (!existsSync(path)) {
    const draft = `${path}.${randomUUID()}`;
    mkdirSync(folder, {recursive: true, mode: 0o700});
    writeFileSync(draft, '', {mode: 0o600});
    try {
      fill(draft);
      linkSync(draft, path);
    } catch (error) {
      if (error.code !== 'EEXIST') {
        throw error;
      }
    } finally {
      rmSync(draft);
    }
  }
  return path;
}
