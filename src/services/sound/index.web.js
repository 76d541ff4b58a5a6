const GESTURES = ['click', 'keydown'];

// A browser tells a page nothing of the ringer or the headphones.
export const isRingerOff = () => false;
export function prepareForSpeech() {}
export function watchHeadphones() {}

/** Drives the element itself, as the library's `resume` leaves a refusal to play unhandled. */
export function controlsOf({nativeHtmlVideoRef: {current: element}}) {
  let wanted = false;

  // After a reload, a browser plays nothing until the user touches the page.
  function playIfWanted() {
    GESTURES.forEach((name) => removeEventListener(name, playIfWanted, true));
    if (wanted) {
      element
        .play()
        .catch(() =>
          GESTURES.forEach((name) =>
            addEventListener(name, playIfWanted, true),
          ),
        );
    }
  }

  return {
    play() {
      wanted = true;
      playIfWanted();
    },
    pause() {
      wanted = false;
      element.pause();
    },
    setLevel(level) {
      element.volume = level;
    },
  };
}
