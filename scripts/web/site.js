import {join} from 'node:path';
import express from 'express';

/** Serves a browser build. */
export function createSite(dir) {
  const send = (file) => (request, response) =>
    response.sendFile(file, {root: dir});
  return (
    express
      .Router()
      .use(
        '/static',
        express.static(join(dir, 'static'), {immutable: true, maxAge: '1y'}),
      )
      .get(['/', '/wind-down'], send('index.html'))
      .get('/icon.svg', send('icon.svg'))
      // expo-sqlite asks for "./worker", beside whichever page is open.
      .get(['/worker', '/wind-down/worker'], send('worker.js'))
  );
}
