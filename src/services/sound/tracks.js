import bed from '../../assets/sounds/bed.m4a';
import chime from '../../assets/sounds/chime.m4a';
import rain from '../../assets/sounds/rain.m4a';
import water from '../../assets/sounds/water.m4a';
import {LOOP_SEC} from '../../variables/sounds';

// No player loops without a gap, so two run half a clip apart and each restarts unheard.
const loop = (uri, lengthSec) =>
  [0, lengthSec / 2].map((startSec) => ({
    source: {uri, startPosition: startSec * 1000},
    repeat: true,
    playInBackground: true,
    ignoreSilentSwitch: 'ignore',
  }));

/** The props of each track's players. */
export const TRACKS = {
  rain: loop(rain, LOOP_SEC.rain),
  water: loop(water, LOOP_SEC.water),
  bed: loop(bed, LOOP_SEC.bed),
  chime: [{source: {uri: chime}, ignoreSilentSwitch: 'obey'}],
};
