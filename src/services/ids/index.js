import {v4} from 'react-native-uuid/dist/v4';

/** For record ids only: it is not random enough for a secret. */
export const newId = () => v4();
