// The app has at most one request under way.
let current = null;

export function abandonCall() {
  current?.abort();
  current = null;
}

/**
 * Runs `request` with an AbortController. Once it is abandoned, whatever it
 * gives or throws is dropped, and this resolves to null.
 */
export async function makeCall(request) {
  abandonCall();
  const call = new AbortController();
  current = call;
  const outcome = request(call);
  await outcome.catch(() => {});
  return current === call ? outcome : null;
}
