import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectUnlocked} from '../store/billing/slice';
import {buyUnlock, restoreUnlock} from '../store/billing/thunks';
import useBusyAttempt from './useBusyAttempt';

/** Buying and restoring, one at a time, with the last `outcome` or `failure` for a PurchaseNote. */
export default function usePurchase() {
  const {attempt, busy, failure} = useBusyAttempt();
  const unlocked = useSelector(selectUnlocked);
  const [last, setLast] = useState({});
  const asking = (request) => () =>
    attempt(async (dispatch) => {
      setLast({request});
      setLast({request, outcome: await dispatch(request())});
    });
  return {
    buy: asking(buyUnlock),
    restore: asking(restoreUnlock),
    buying: busy && last.request === buyUnlock,
    restoring: busy && last.request === restoreUnlock,
    outcome: last.outcome,
    // A store can report a failure and then complete the purchase after all.
    failure: unlocked && last.request === buyUnlock ? null : failure,
  };
}
