import {runCommand} from './command.js';
import {startServer} from './start.js';

await runCommand(async (settings) => {
  const {url, stop} = await startServer(settings, {defaultPort: 3000});
  ['SIGINT', 'SIGTERM'].forEach((signal) => process.once(signal, stop));
  console.log(`The Workday Break server is at ${url}`);
});
