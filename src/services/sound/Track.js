import {memo, useLayoutEffect, useRef} from 'react';
// By name: the browser build would take the whole CommonJS module for the default.
import {Video} from 'react-native-video';
import {controlsOf} from './index';
import {lendPlayer} from './mixer';
import {TRACKS} from './tracks';

// Nothing listens for progress, and Android would send it four times a second.
const PROGRESS_MS = 60_000;

function Player({track, ...props}) {
  const video = useRef(null);
  const takeBack = useRef(null);
  useLayoutEffect(() => () => takeBack.current?.(), []);
  // A command sent before the player has loaded is lost.
  const lend = () => {
    takeBack.current ??= lendPlayer(track, controlsOf(video.current));
  };
  return (
    <Video
      ref={video}
      paused
      playWhenInactive
      disableFocus
      mixWithOthers="mix"
      focusable={false}
      allowsExternalPlayback={false}
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={PROGRESS_MS}
      onLoad={lend}
      {...props}
    />
  );
}

/** Mounts a track's players and lends them to the mixer. */
function Track({name, ...handlers}) {
  return TRACKS[name].map((props, index) => (
    <Player key={index} track={name} {...props} {...handlers} />
  ));
}

export default memo(Track);
