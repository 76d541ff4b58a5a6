const fresh = () => ({
  /** What the account holds: `owned`, `pending` or `none`. */
  standing: 'none',
  /** How the payment sheet ends: `purchased`, `pending`, `cancelled` or `failed`. */
  sheet: 'purchased',
  reachable: true,
  charges: 0,
  answerAfterMs: 0,
  listener: null,
});

/** The app store behind the Billing module. Set `standing` to `owned` before a launch to be unlocked. */
export const appStore = {
  ...fresh(),
  /** A change made outside the app, of which the store tells it: a refund, or a payment that clears. */
  announce(standing) {
    appStore.standing = standing;
    appStore.listener();
  },
};

const answering = (answer) => async () => {
  if (!appStore.reachable) {
    throw new Error('SERVICE_UNAVAILABLE');
  }
  const result = answer();
  if (appStore.answerAfterMs) {
    await new Promise((resolve) => setTimeout(resolve, appStore.answerAfterMs));
  }
  return result;
};

function buy() {
  const {standing, sheet} = appStore;
  if (standing !== 'none') {
    return 'alreadyOwned';
  }
  if (sheet === 'failed') {
    throw new Error('BILLING_UNAVAILABLE');
  }
  if (sheet !== 'cancelled') {
    appStore.charges += 1;
    appStore.standing = sheet === 'purchased' ? 'owned' : 'pending';
  }
  return sheet;
}

globalThis.expo.modules.Billing = {
  readPrice: answering(() => '7,99 €'),
  readStanding: answering(() => appStore.standing),
  buy: answering(buy),
  sync: answering(() => appStore.sheet !== 'cancelled'),
  addListener(event, listener) {
    appStore.listener = listener;
  },
};

beforeEach(() => {
  Object.assign(appStore, fresh());
});
