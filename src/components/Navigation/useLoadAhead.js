import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {SCREENS} from '../../variables/routes';
import {AskAi, Feedback, Player} from './screens';

// Long enough for the screen on show to be drawn first.
const DELAY_MS = 100;

const NEXT = {
  [SCREENS.player]: [Feedback],
  [SCREENS.windDown]: [Player],
  card: [Player, AskAi],
};

/** Loads the code of the screens that can come next, while the user reads this one. */
export default function useLoadAhead(flowScreen) {
  const cardOpen = useSelector((state) => state.suggestion.open);
  const next = NEXT[flowScreen ?? (cardOpen && 'card')];
  useEffect(() => {
    if (next) {
      const timer = setTimeout(
        () => next.forEach((screen) => screen.preload()),
        DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [next]);
}
