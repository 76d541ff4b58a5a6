import {useEffect, useState} from 'react';

/** False from each change of `value` until it has stayed the same for `pauseMs`. */
export default function useSettled(value, pauseMs) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled === value;
}
