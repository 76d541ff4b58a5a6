const GRANTING = ['purchased', 'alreadyOwned', 'restored'];
const REFUSING = ['cancelled', 'nothingToRestore'];

/** What to say about a purchase, or null. An outcome that the store has since overtaken is dropped. */
export function purchaseNews({unlocked, pending, outcome}) {
  if (pending) {
    return 'pending';
  }
  return (unlocked ? GRANTING : REFUSING).includes(outcome) ? outcome : null;
}
