import {requireNativeModule} from 'expo';
import {createBilling} from './createBilling';

// The same in App Store Connect and the Play Console.
const PRODUCT_ID = 'app.workdaybreak.unlock';

const native = requireNativeModule('Billing');

export const billing = createBilling({
  readPrice: () => native.readPrice(PRODUCT_ID),
  readStanding: () => native.readStanding(PRODUCT_ID),
  buy: () => native.buy(PRODUCT_ID),
  sync: () => native.sync(),
  watch: (listener) => native.addListener('onChange', listener),
});
