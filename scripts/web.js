#!/usr/bin/env node
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import express from 'express';
import {buildWeb} from './web/build.js';
import {createSite} from './web/site.js';

// A folder of its own, so that several copies can run side by side.
const dir = mkdtempSync(join(tmpdir(), 'workday-break-'));
process.on('exit', () => rmSync(dir, {recursive: true, force: true}));
['SIGINT', 'SIGTERM'].forEach((signal) =>
  process.on(signal, () => process.exit()),
);

await buildWeb(dir);
const server = express()
  .use(createSite(dir))
  .listen(process.env.PORT ?? 8081, '127.0.0.1', (error) => {
    if (error) {
      throw error;
    }
    console.log(
      `Workday Break is at http://127.0.0.1:${server.address().port}`,
    );
  });
