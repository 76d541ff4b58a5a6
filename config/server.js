/**
 * The server that this build talks to, or the `problem` with its setting.
 *
 * @returns {{url?: string, problem?: 'noServer'|'notHttps'}}
 */
export function findServer() {
  const url = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
  if (!url) {
    return {problem: 'noServer'};
  }
  const allowed = __DEV__ ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i;
  return allowed.test(url) ? {url} : {problem: 'notHttps'};
}
