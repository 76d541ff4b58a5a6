import {useDeferredValue} from 'react';

/** The end of a long page, drawn just after its top so that the tap is answered first. */
export default function BelowTheFold({children}) {
  return useDeferredValue(true, false) && children;
}
