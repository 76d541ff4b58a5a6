import {breakRanOut, changed} from '../events';
import {clearLeftoverAlert, hastenEndAlert, updateEndAlert} from './endAlert';
import {servePlayback} from './playback';
import {selectEndAlert} from './selectors';

export default {
  resume: clearLeftoverAlert,
  listen(listen) {
    servePlayback(listen);
    listen({
      predicate: changed(selectEndAlert),
      effect: (action, {dispatch}) => dispatch(updateEndAlert()),
    });
    listen({
      actionCreator: breakRanOut,
      effect: (action, {dispatch}) => dispatch(hastenEndAlert()),
    });
  },
};
