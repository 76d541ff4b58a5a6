#!/usr/bin/env node
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {contentSecurityPolicy} from 'helmet';
import {runCommand} from '../server/command.js';
import {startServer} from '../server/start.js';
import {buildWeb} from './web/build.js';
import {createSite} from './web/site.js';

const TRIAL_EMAIL = 'you@example.com';

// The page can reach no other address. It needs inline styles, WebAssembly for SQLite and blobs for the export.
const pagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'self' 'unsafe-inline' 'wasm-unsafe-eval' blob: data:",
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'self'",
    objectSrc: "'none'",
  },
});

// A folder of its own, so that several copies can run side by side.
const dir = mkdtempSync(join(tmpdir(), 'workday-break-'));
process.on('exit', () => rmSync(dir, {recursive: true, force: true}));
['SIGINT', 'SIGTERM'].forEach((signal) =>
  process.on(signal, () => process.exit()),
);

await runCommand(async (settings) => {
  await buildWeb(dir);
  const {url, identity} = await startServer(
    {...settings, HOST: '127.0.0.1'},
    {defaultPort: 8081, site: [pagePolicy, createSite(dir)]},
  );
  console.log(`Workday Break is at ${url}
To try Ask AI, sign in with
  Email:       ${TRIAL_EMAIL}
  Access code: ${identity.accessCodeOf(TRIAL_EMAIL)}`);
});
