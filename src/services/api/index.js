import axios from 'axios';
import {findServer} from '../../../config/server';
import {Failure} from '../../rules/failure';
import {REQUEST_DEADLINE_MS} from '../../variables/ai';
import {isOffline} from '../network';

const REFUSALS = {401: 'refused', 429: 'limit'};

async function causeOf(error) {
  if (axios.isCancel(error)) {
    return 'timeout';
  }
  if (error.response) {
    return REFUSALS[error.response.status] ?? 'unusable';
  }
  return (await isOffline()) ? 'offline' : 'unreachable';
}

/**
 * The app's only request to a network. It is made once, and resolves to the
 * checked reply. Otherwise it throws a Failure of `area`: offline, unreachable,
 * timeout, refused, limit or unusable.
 *
 * @param {object} request
 * @param {import('zod/mini').ZodMiniType} request.reply the shape to accept
 * @param {AbortController} call
 */
export async function post({area, path, body, token, reply}, call) {
  if (await isOffline()) {
    throw new Failure(area, 'offline');
  }
  // On Android, axios's own timeout cannot be told from a lost connection.
  const deadline = setTimeout(() => call.abort(), REQUEST_DEADLINE_MS);
  const response = await axios
    .post(path, body, {
      baseURL: findServer().url,
      headers: {Authorization: token && `Bearer ${token}`},
      signal: call.signal,
    })
    .catch(async (error) => {
      throw new Failure(area, await causeOf(error));
    })
    .finally(() => clearTimeout(deadline));
  const {success, data} = reply.safeParse(response.data);
  if (!success) {
    throw new Failure(area, 'unusable');
  }
  return data;
}
