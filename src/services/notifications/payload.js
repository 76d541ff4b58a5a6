/**
 * @typedef {object} Message
 * @property {string} id posting it again overwrites it
 * @property {keyof CHANNELS} channel
 * @property {string} title
 * @property {string} body
 * @property {number} [atMs]
 * @property {boolean} [weekly]
 * @property {Object<string, string>} [data] comes back with the list and with events
 */

// Android fixes a channel's sound when it is made, so a break's end has two.
export const CHANNELS = {
  reminders: {importance: 'DEFAULT', sound: 'default'},
  breakEnd: {importance: 'HIGH', sound: 'default'},
  quietBreakEnd: {importance: 'HIGH'},
  breakRunning: {importance: 'LOW'},
};

/** @param {Message} message */
export function payloadOf({id, channel, title, body, data = {}}, android) {
  const {sound} = CHANNELS[channel];
  return {
    id,
    title,
    body,
    data: {...data, channel},
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      // Without this, a tap does nothing.
      pressAction: {id: 'default'},
      ...android,
    },
    ios: {...(sound && {sound}), foregroundPresentationOptions: {sound: false}},
  };
}
