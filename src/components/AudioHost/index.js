import {useSyncExternalStore} from 'react';
import {loadedTracks, watchTracks} from '../../services/sound/rack';
import Rack from './Rack';

/** Holds the players that the mixer needs, outside the navigator. With none needed it is nothing. */
export default function AudioHost() {
  const tracks = useSyncExternalStore(watchTracks, loadedTracks);
  return tracks.length > 0 && <Rack tracks={tracks} />;
}
