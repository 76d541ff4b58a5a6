import axios from 'axios';
import {choiceAmong} from '../../src/rules/aiRequest.js';
import {Refusal} from '../refusals.js';
import {promptFor} from './prompt.js';

const REPLY_LIMIT_BYTES = 100_000;

/**
 * Asks the operator's OpenAI-compatible server.
 *
 * @param {Promise} callerLeft resolves when nobody waits for the answer any more
 */
export async function answerByModel(question, actions, settings, callerLeft) {
  const {MODEL_URL, MODEL_NAME, MODEL_API_KEY, MODEL_TIMEOUT_MS} = settings;
  const call = new AbortController();
  const deadline = setTimeout(() => call.abort(), MODEL_TIMEOUT_MS);
  callerLeft.then(() => call.abort());
  try {
    const {data} = await axios.post(
      '/chat/completions',
      {model: MODEL_NAME, ...promptFor(question, actions)},
      {
        baseURL: MODEL_URL,
        headers: {Authorization: MODEL_API_KEY && `Bearer ${MODEL_API_KEY}`},
        signal: call.signal,
        maxContentLength: REPLY_LIMIT_BYTES,
        // The question goes to the configured address and nowhere else.
        maxRedirects: 0,
        proxy: false,
      },
    );
    // Some servers accept a schema and then ignore it.
    return choiceAmong(actions).parse(
      JSON.parse(data.choices[0].message.content),
    );
  } catch (cause) {
    throw new Refusal(call.signal.aborted ? 'modelTimeout' : 'model', cause);
  } finally {
    clearTimeout(deadline);
  }
}
