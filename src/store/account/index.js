import {reducer} from './slice';
import {signOut} from './thunks';

export default {reducer, erase: signOut};
