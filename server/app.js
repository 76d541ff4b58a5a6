import express from 'express';
import helmet from 'helmet';
import {API_PATHS} from '../src/variables/ai.js';
import {BODY_LIMIT, Refusal, sendRefusal} from './refusals.js';
import {signIn} from './routes/signIn.js';
import {suggest} from './routes/suggest.js';

/** @param {Function} [site] a router served at the same address */
export const createApp = ({identity, db, settings, site = express.Router()}) =>
  express()
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .use(helmet(), express.json({limit: BODY_LIMIT}))
    .get('/health', async (request, response) => {
      await db.raw('SELECT 1');
      response.json({status: 'ok'});
    })
    .post(API_PATHS.signIn, signIn(identity))
    .post(API_PATHS.suggest, suggest(identity, db, settings))
    .use(site)
    .use((request, response, next) => next(new Refusal('notFound')))
    .use(sendRefusal);
