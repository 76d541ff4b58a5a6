import {reducer} from './slice';
import {loadSettings} from './thunks';

export default {reducer, restore: loadSettings};
