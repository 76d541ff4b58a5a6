import {Failure} from '../../rules/failure';
import {hasReceipt, keepReceipt} from './receipt';

/**
 * An app store. Each call rejects when the store cannot answer.
 *
 * @typedef {object} Shop
 * @property {() => Promise<string>} readPrice as the store writes it
 * @property {() => Promise<'owned'|'pending'|'none'>} readStanding
 * @property {() => Promise<'purchased'|'pending'|'cancelled'|'alreadyOwned'>} buy
 * @property {() => Promise<boolean>} sync false if the user declined to sign in
 * @property {(listener: Function) => void} watch for changes made outside the app
 * @property {boolean} [isTest]
 */

const RESTORE_OUTCOMES = {
  owned: 'restored',
  pending: 'pending',
  none: 'nothingToRestore',
};

const failAs = (code) => (cause) => {
  throw new Failure('unlock', code, {cause});
};

/**
 * Billing over a shop and the cached receipt. `purchaseUnlock` and `restore`
 * resolve to `{outcome, standing}`, with no standing if nothing was learnt.
 *
 * @param {Shop} shop
 */
export function createBilling(shop) {
  let purchases = 0;

  async function check() {
    const before = purchases;
    const standing = await shop.readStanding().catch(failAs('unreachable'));
    // An answer from before a purchase would take the unlock away again.
    if (purchases !== before) {
      return check();
    }
    await keepReceipt(standing);
    return standing;
  }

  async function purchaseUnlock() {
    const outcome = await shop.buy().catch(failAs('purchase'));
    if (outcome === 'cancelled') {
      return {outcome};
    }
    purchases += 1;
    if (outcome === 'alreadyOwned') {
      // Google Play also says this of a pending payment, and of one just refunded.
      const standing = await check();
      if (standing === 'none') {
        throw new Failure('unlock', 'purchase');
      }
      return {outcome: standing === 'owned' ? outcome : 'pending', standing};
    }
    const standing = outcome === 'purchased' ? 'owned' : 'pending';
    await keepReceipt(standing);
    return {outcome, standing};
  }

  async function restore() {
    if (!(await shop.sync().catch(failAs('unreachable')))) {
      return {outcome: 'cancelled'};
    }
    const standing = await check();
    return {outcome: RESTORE_OUTCOMES[standing], standing};
  }

  return {
    purchaseUnlock,
    restore,
    isUnlocked: hasReceipt,
    check,
    readPrice: () => shop.readPrice().catch(failAs('unreachable')),
    watch: shop.watch,
    isTest: Boolean(shop.isTest),
  };
}
