import {useEffect, useLayoutEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectFlowScreen} from '../../store/app/flow';
import {screenReached} from '../../store/app/slice';
import {SCREENS, TABS} from '../../variables/routes';
import useLoadAhead from './useLoadAhead';

export const stackWith = (tabs, name) =>
  name ? {index: 1, routes: [tabs, {name}]} : {index: 0, routes: [tabs]};

/** Keeps the navigator where the store says that the user is. */
export default function StoreDirections({navigator}) {
  const dispatch = useDispatch();
  const flowScreen = useSelector(selectFlowScreen);
  const destination = useSelector((state) => state.app.destination);
  const shown = useRef(flowScreen);
  useLoadAhead(flowScreen);

  useLayoutEffect(() => {
    if (shown.current === flowScreen) {
      return;
    }
    shown.current = flowScreen;
    navigator.resetRoot(
      stackWith(navigator.getRootState().routes[0], flowScreen),
    );
    if (!flowScreen && navigator.getCurrentRoute().name !== TABS.now) {
      navigator.navigate(SCREENS.tabs, {screen: TABS.now});
    }
  }, [navigator, flowScreen]);

  useEffect(() => {
    if (destination && !flowScreen) {
      dispatch(screenReached());
      navigator.navigate(destination.name, destination.params, {pop: true});
    }
  }, [dispatch, navigator, destination, flowScreen]);

  return null;
}
