import {readEmail} from '../src/rules/credentials.js';
import {runCommand} from './command.js';
import {createIdentity} from './identity.js';

function emailArgument() {
  const given = process.argv.slice(2);
  try {
    return readEmail(given.length === 1 ? given[0] : null);
  } catch {
    throw new Error('Give one email: npm run -s access-code -- EMAIL');
  }
}

await runCommand((settings) => {
  const email = emailArgument();
  console.log(createIdentity(settings).accessCodeOf(email));
});
