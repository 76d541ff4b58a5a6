import {useRef} from 'react';

const DOUBLE_TAP = {withinMs: 400, withinPoints: 30};

let last = {};

// A browser counts the clicks in `detail`. A phone does not.
const repeatsLast = ({atMs, pageX, pageY, detail = 2}) =>
  detail > 1 &&
  atMs - last.atMs < DOUBLE_TAP.withinMs &&
  Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.withinPoints;

/** A control's press handler. It ignores the second tap of a double tap whose first brought the control there. */
export default function usePress(onPress) {
  const control = useRef();
  return (event) => {
    const {pageX, pageY, detail} = event?.nativeEvent ?? {};
    const tap = {atMs: event?.timeStamp, pageX, pageY, detail};
    const stray = last.control !== control && repeatsLast(tap);
    last = {...tap, control: stray ? last.control : control};
    if (!stray) {
      onPress();
    }
  };
}
