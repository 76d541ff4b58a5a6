import {DeviceEventEmitter, NativeModules} from 'react-native';

export const USER = {userId: 'user-1', identityToken: 'token-1'};

const canned = ({url, body}) =>
  url.endsWith('/auth/signin')
    ? USER
    : {
        actionId: require('../../src/content/catalogue').ACTIONS.find(
          ({title}) => title === body.candidates.at(-1),
        ).id,
        reason: 'A canned reason.',
        quotaLeft: 19,
      };

/** The backend and the phone's connection, under the real axios and netinfo. */
export const backend = {
  /** Each `{url, authorization, body, aborted}` that left the phone. */
  requests: [],
  /** Changes to the canned reply: `{status, data, delaySec, unreachable}`. */
  reply: {},
  connected: true,
  setConnected(connected) {
    backend.connected = connected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      isConnected: connected,
    });
  },
};

Object.assign(NativeModules.RNCNetInfo, {
  getCurrentState: async () => ({isConnected: backend.connected}),
  configure() {},
});

global.XMLHttpRequest = class {
  onloadend = null;
  request = {aborted: false};

  open(method, url) {
    this.request.url = url;
  }

  setRequestHeader(name, value) {
    if (name === 'Authorization') {
      this.request.authorization = value;
    }
  }

  send(body) {
    const {status = 200, data, delaySec = 0, unreachable} = backend.reply;
    backend.requests.push(
      Object.assign(this.request, {body: JSON.parse(body)}),
    );
    this.status = status;
    this.responseText = data ?? JSON.stringify(canned(this.request));
    this.timer = setTimeout(
      () => (unreachable ? this.onerror() : this.onloadend()),
      delaySec * 1000,
    );
  }

  abort() {
    this.request.aborted = true;
    clearTimeout(this.timer);
  }
};

beforeEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://server.test';
  Object.assign(backend, {requests: [], reply: {}});
  backend.setConnected(true);
});
