// The tracks that need players, as a store that React can follow.

const watchers = new Set();
let tracks = [];

export const loadedTracks = () => tracks;

export function watchTracks(watcher) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export function loadTracks(names) {
  if (names.join() !== tracks.join()) {
    tracks = names;
    watchers.forEach((watcher) => watcher());
  }
}
