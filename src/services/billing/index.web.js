import {t} from '../../translations';
import {createBilling} from './createBilling';
import {hasReceipt} from './receipt';

/** The local version: no store stands behind the receipt, so a purchase only flips it. */
export const billing = createBilling({
  isTest: true,
  readPrice: async () => t('unlock.test.price'),
  readStanding: async () => ((await hasReceipt()) ? 'owned' : 'none'),
  async buy() {
    const outcome = globalThis.standIns?.billing?.outcome ?? 'purchased';
    if (outcome === 'failed') {
      throw new Error('The test purchase was set to fail.');
    }
    return outcome;
  },
  sync: async () => true,
  watch() {},
});
