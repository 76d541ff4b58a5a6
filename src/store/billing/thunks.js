import {billing} from '../../services/billing';
import {standingKnown} from './slice';

export const readReceipt = () => async (dispatch) => {
  if (await billing.isUnlocked()) {
    dispatch(standingKnown('owned'));
  }
};

/** Nothing waits for the app store, and when it cannot answer the receipt stands. */
export const checkStanding = () => (dispatch) => {
  billing.check().then(
    (standing) => dispatch(standingKnown(standing)),
    () => {},
  );
};

export const followStanding = () => (dispatch) => {
  billing.watch(() => dispatch(checkStanding()));
  dispatch(checkStanding());
};

const settling = (request) => () => async (dispatch) => {
  const {outcome, standing} = await request();
  if (standing) {
    dispatch(standingKnown(standing));
  }
  return outcome;
};

export const buyUnlock = settling(billing.purchaseUnlock);
export const restoreUnlock = settling(billing.restore);
export const readPrice = () => billing.readPrice;
