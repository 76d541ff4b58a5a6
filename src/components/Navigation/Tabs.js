import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Now from '../../screen/Now';
import {TABS} from '../../variables/routes';
import {Experiments, Review, Settings} from './screens';
import TabBar from './TabBar';
import TabScene from './TabScene';

const Tab = createBottomTabNavigator();
const OPTIONS = {headerShown: false};

const tabBar = (props) => <TabBar {...props} />;
const scene = ({children}) => <TabScene>{children}</TabScene>;

export default function Tabs() {
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={tabBar} screenLayout={scene}>
      <Tab.Screen name={TABS.now} component={Now} />
      <Tab.Screen name={TABS.experiments} component={Experiments} />
      <Tab.Screen name={TABS.review} component={Review} />
      <Tab.Screen name={TABS.settings} component={Settings} />
    </Tab.Navigator>
  );
}
