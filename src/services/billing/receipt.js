import AsyncStorage from '@react-native-async-storage/async-storage';

// A key of its own, so that neither damaged settings nor "Delete all data" reach it.
const KEY = 'receipt';
const OWNED = 'owned';

// The app store holds the original and is asked at each launch, so a copy that
// cannot be read or written must stop neither the launch nor a paid-for unlock.

export const hasReceipt = async () =>
  (await AsyncStorage.getItem(KEY).catch(() => null)) === OWNED;

export const keepReceipt = (standing) =>
  (standing === OWNED
    ? AsyncStorage.setItem(KEY, OWNED)
    : AsyncStorage.removeItem(KEY)
  ).catch(() => {});
