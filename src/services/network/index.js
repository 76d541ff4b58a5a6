import NetInfo from '@react-native-community/netinfo';

// By default the library asks a web address whether the internet is there.
NetInfo.configure({reachabilityShouldRun: () => false});

// An unknown state is no reason to refuse a request.
const saysOffline = ({isConnected}) => isConnected === false;

/** Asks the system afresh, as iOS reports no change that happens in the background. Watchers hear it too. */
export const isOffline = async () => saysOffline(await NetInfo.refresh());

/** Calls back now and at each change. Returns how to stop. */
export const watchOffline = (onChange) =>
  NetInfo.addEventListener((state) => onChange(saysOffline(state)));
