import {discardExport} from '../../services/exportFile';
import {finishErasing} from './erase';

const dropCachedExport = () => () => discardExport();

export default {
  restore: finishErasing,
  resume: dropCachedExport,
  erase: dropCachedExport,
};
