export default {
  title: 'Unlock',
  section: 'One-time unlock',
  summary:
    'One payment adds the full library, breaks of 10 to 30 minutes, and rain and water sounds.',
  owned:
    'The unlock is yours. It works offline, and there is nothing to renew.',
  open: 'See the unlock',
  loadingPrice: 'Getting the price…',
  once: 'One payment. It does not renew.',
  adds: 'What it adds',
  parts: {
    library: {label: 'The full library', hint: '{{count}} more guided breaks'},
    durations: {
      label: 'Longer breaks',
      hint: '10, 15, 20 and 30 minutes, for actions that support them',
    },
    sounds: {
      label: 'Rain and water sounds',
      hint: 'Under text or voice guidance, also with the screen locked',
    },
  },
  noAi: 'It does not include unlimited AI use. Ask AI keeps its daily limit.',
  free: 'Free with or without it: selected actions, breaks of up to 5 minutes, voice and silent guidance, reminders, records and experiments.',
  buy: 'Unlock',
  restore: 'Restore purchase',
  continue: 'Continue',
  test: {
    price: 'No charge',
    note: 'Test purchase: in a browser, no store is asked and no money moves.',
  },
  news: {
    purchased: 'Unlocked. Thank you.',
    alreadyOwned: 'You already own the unlock, so you were not charged again.',
    restored: 'Your purchase is restored.',
    pending:
      'Your payment is pending. Open the app soon after it goes through, and the unlock will start.',
    cancelled: 'Cancelled. You were not charged.',
    nothingToRestore:
      'No purchase was found. If you bought the unlock, sign in to the store with that account and restore again.',
  },
  failure: {
    purchase:
      'The purchase failed. Check your connection and payment method, then try again. If you were charged, choose Restore purchase.',
    unreachable:
      'The store could not be reached. Check your connection and that you are signed in to it, then try again.',
  },
};
