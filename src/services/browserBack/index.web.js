const ARMED = 'armed';

function arm() {
  if (history.state !== ARMED) {
    history.pushState(ARMED, '');
  }
}

/** Turns the browser's Back into a call, by keeping one spare history entry. Returns how to stop. */
export function catchBrowserBack(onBack) {
  const onPop = () => {
    arm();
    onBack();
  };
  arm();
  addEventListener('popstate', onPop);
  return () => removeEventListener('popstate', onPop);
}
