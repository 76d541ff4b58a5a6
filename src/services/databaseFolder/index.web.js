import {Failure} from '../../rules/failure';

// Long enough for a page that is being reloaded to let go.
const PATIENCE_MS = 1500;
let claimed = false;

/** Only one tab can hold the database. The lock lasts as long as the page. */
export async function claimDatabaseFolder() {
  claimed ||= await new Promise((resolve, reject) => {
    navigator.locks
      .request('database', {signal: AbortSignal.timeout(PATIENCE_MS)}, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch((cause) => reject(new Failure('storage', 'otherTab', {cause})));
  });
}
