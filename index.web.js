import {AppRegistry} from 'react-native';
import './index.js';
import {store} from './src/store';
import {startUp} from './src/store/startUp';

// Once the first screen is up, the browser fetches the code of the others, so
// that they open with the network gone.
const fetchTheRest = () =>
  document.head.append(document.getElementById('later').content);

store
  .dispatch(startUp())
  .then(() => requestAnimationFrame(() => setTimeout(fetchTheRest)));
AppRegistry.runApplication('main', {rootTag: document.getElementById('root')});
