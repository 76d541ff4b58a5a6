import {once} from 'node:events';
import {format} from 'node:url';
import {createApp} from './app.js';
import {openDatabase} from './database.js';
import {createIdentity} from './identity.js';

/** Resolves once it listens. `stop` lets requests under way finish. */
export async function startServer(settings, {defaultPort, site} = {}) {
  const identity = createIdentity(settings);
  const db = await openDatabase(settings);
  const server = createApp({identity, db, settings, site}).listen(
    settings.PORT ?? defaultPort,
    settings.HOST,
  );
  await once(server, 'listening');
  const {address, port} = server.address();
  return {
    identity,
    db,
    url: format({protocol: 'http', hostname: address, port}),
    async stop() {
      await once(server.close(), 'close');
      await db.destroy();
    },
  };
}
