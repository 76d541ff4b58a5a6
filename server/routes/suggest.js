import {actionsTitled, readPayload} from '../../src/rules/aiRequest.js';
import {answerByKeywords} from '../answers/keywords.js';
import {answerByModel} from '../answers/model.js';
import {spendQuota} from '../quota.js';
import {Refusal} from '../refusals.js';

const bearerOf = (request) =>
  request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];

export const suggest =
  (identity, db, settings) => async (request, response) => {
    const userId = identity.ownerOf(bearerOf(request));
    if (!userId) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new Refusal('token');
    }
    const {question, candidates} = readPayload(request.body);
    const actions = actionsTitled(candidates);
    const callerLeft = new Promise((resolve) =>
      response.once('close', resolve),
    );
    response.json(
      await spendQuota({db, userId, limit: settings.DAILY_QUOTA}, () =>
        settings.MODEL_URL
          ? answerByModel(question, actions, settings, callerLeft)
          : answerByKeywords(question, actions),
      ),
    );
  };
