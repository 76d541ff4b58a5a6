import * as z from 'zod/mini';
import {ACTIONS} from '../content/catalogue.js';
import {AI_LIMITS} from '../variables/ai.js';
import {TEXT_LIMITS} from '../variables/limits.js';
import {readerOf} from './input.js';
import {rankByQuestion} from './keywordMatch.js';
import {fitsLimit} from './text.js';

const BY_TITLE = new Map(ACTIONS.map((action) => [action.title, action]));

export const actionsTitled = (titles) =>
  titles.map((title) => BY_TITLE.get(title));

const textUpTo = (limit, code) =>
  z.string(code).check(
    z.trim(),
    z.refine((text) => text !== '' && fitsLimit(text, limit), code),
  );

const question = textUpTo(TEXT_LIMITS.question, 'question');
const candidates = z.array(z.string('candidates'), 'candidates').check(
  z.minLength(1, 'candidates'),
  z.maxLength(AI_LIMITS.candidates, 'candidates'),
  z.refine((titles) => actionsTitled(titles).every(Boolean), 'unknownTitle'),
);

export const readPayload = readerOf(
  'askAi',
  z.strictObject({question, candidates}, 'shape'),
);

/**
 * The whole body of a request, or null while there is nothing that could be sent.
 *
 * @param {string} typed
 * @param {import('../content/script.js').Action[]} actions those that pass the suggestion filter
 */
export function draftPayload(typed, actions) {
  const {success, data} = question.safeParse(typed);
  return success && actions.length > 0
    ? {
        question: data,
        candidates: rankByQuestion(data, actions)
          .slice(0, AI_LIMITS.candidates)
          .map(({action}) => action.title),
      }
    : null;
}

/** One of these actions, with a reason. */
export const choiceAmong = (actions) =>
  z.object({
    actionId: z.enum(actions.map(({id}) => id)),
    reason: textUpTo(AI_LIMITS.reason),
  });

export const suggestReply = (actions) =>
  z.extend(choiceAmong(actions), {quotaLeft: z.int().check(z.gte(0))});
