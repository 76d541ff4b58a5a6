export {default} from '../../../components/Account';
