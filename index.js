import {AppRegistry} from 'react-native';
import App from './App';
import {store} from './src/store';
import {registerBackgroundWork} from './src/store/reminders/background';

registerBackgroundWork(store);
AppRegistry.registerComponent('main', () => App);
