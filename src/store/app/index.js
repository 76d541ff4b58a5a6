import {nextMidnightMs} from '../../rules/calendar';
import {dayNoted, reducer} from './slice';
import {noteDay} from './thunks';

function turnDayAtMidnight(listen) {
  let timer;
  listen({
    actionCreator: dayNoted,
    effect({payload: {zone}}, {dispatch}) {
      const nowMs = Date.now();
      clearTimeout(timer);
      timer = setTimeout(
        () => dispatch(noteDay()),
        nextMidnightMs(nowMs, zone) - nowMs,
      );
    },
  });
}

export default {
  reducer,
  listen: turnDayAtMidnight,
  restore: noteDay,
  outlivesErasing: true,
};
