import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {SystemPalette} from './src/components/Palette';
import Shell from './src/components/Shell';
import {store as appStore} from './src/store';
import './src/translations';

export default function App({store = appStore}) {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemPalette>
          <Shell />
        </SystemPalette>
      </SafeAreaProvider>
    </Provider>
  );
}
