import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState} from 'react';
import {Platform} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {layout, useColors} from '../../assets/styles';
import {selectFlowScreen} from '../../store/app/flow';
import {SCREENS} from '../../variables/routes';
import {AskAi, Experiment, Feedback, Player, Unlock, WindDown} from './screens';
import StoreDirections, {stackWith} from './StoreDirections';
import Tabs from './Tabs';

const Stack = createStackNavigator();
const OPTIONS = {headerShown: false, animation: 'none', cardStyle: layout.fill};
const SWIPE_BACK = {gestureEnabled: Platform.OS === 'ios'};

/** Unmounts a screen in the same render as the state that it shows goes away. */
function WhileHeldOpen({name, children}) {
  return useSelector(selectFlowScreen) === name ? children : null;
}
const heldOpen = ({route, children}) => (
  <WhileHeldOpen name={route.name}>{children}</WhileHeldOpen>
);

export default function RootStack() {
  const colors = useColors();
  const store = useStore();
  const navigator = useNavigationContainerRef();
  const [initialState] = useState(() =>
    stackWith({name: SCREENS.tabs}, selectFlowScreen(store.getState())),
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors.dark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors],
  );

  return (
    <>
      <NavigationContainer
        ref={navigator}
        theme={theme}
        initialState={initialState}
        documentTitle={{enabled: false}}>
        <Stack.Navigator screenOptions={OPTIONS}>
          <Stack.Screen name={SCREENS.tabs} component={Tabs} />
          <Stack.Group screenLayout={heldOpen}>
            <Stack.Screen name={SCREENS.windDown} component={WindDown} />
            <Stack.Screen name={SCREENS.player} component={Player} />
            <Stack.Screen name={SCREENS.feedback} component={Feedback} />
          </Stack.Group>
          <Stack.Screen name={SCREENS.experiment} component={Experiment} />
          <Stack.Group screenOptions={SWIPE_BACK}>
            <Stack.Screen name={SCREENS.askAi} component={AskAi} />
            <Stack.Screen name={SCREENS.unlock} component={Unlock} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      <StoreDirections navigator={navigator} />
    </>
  );
}
