let phone = null;
let deliver = null;
let inbox = [];

export const isPaired = async () => Boolean(deliver);

export async function sendToWatch(text) {
  deliver?.(text);
  return Boolean(deliver);
}

export const takeInbox = async () => inbox.splice(0);

export function listenToWatch(listeners) {
  phone = listeners;
}

/** The other end of the in-memory pair. */
export const watchEnd = {
  /** @param {?(text: string) => void} onMessage null unpairs */
  pair(onMessage) {
    deliver = onMessage;
    phone.onReach();
  },
  send(text) {
    inbox = [text];
    phone.onMessage();
  },
};
