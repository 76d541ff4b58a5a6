import {requireNativeModule} from 'expo';

const native = requireNativeModule('WatchLink');

/** Whether a watch with the companion app is paired, in reach or not. */
export const isPaired = () => native.isPaired();

/** Resolves to whether the system took the message. It can still be lost after that. */
export const sendToWatch = (text) => native.send(text);

/** Removes and returns each watch's latest message, which stands for all its earlier ones. */
export const takeInbox = () => native.takeInbox();

/** `onMessage`: the inbox has something. `onReach`: a watch was paired, unpaired, found or lost. */
export function listenToWatch({onMessage, onReach}) {
  native.addListener('onMessage', onMessage);
  native.addListener('onReach', onReach);
}
