import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {pauseIfAudible, reportSoundFailure} from '../../store/sound/thunks';

// Long enough for the Start tap to be answered before the video library loads.
const LOAD_DELAY_MS = 250;

// With `display: none` a phone would create no native player.
const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 0, height: 0, overflow: 'hidden'},
});

export default function Rack({tracks}) {
  const dispatch = useDispatch();
  const [{default: Track}, setCode] = useState({});
  const pause = useCallback(() => dispatch(pauseIfAudible()), [dispatch]);
  const report = useCallback(() => dispatch(reportSoundFailure()), [dispatch]);

  // Not `deferred`: code that fails to load must not take the break down.
  useEffect(() => {
    const timer = setTimeout(
      () => import('../../services/sound/Track').then(setCode, report),
      LOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [report]);

  return (
    <View aria-hidden style={styles.unseen}>
      {Track &&
        tracks.map((name) => (
          <Track
            key={name}
            name={name}
            onAudioBecomingNoisy={pause}
            onError={report}
          />
        ))}
    </View>
  );
}
