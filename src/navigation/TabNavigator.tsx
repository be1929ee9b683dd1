import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { useSelectedChild } from '../store/children';
import { openEntry } from '../store/entrySheet';
import { widths } from '../theme/tokens';
import { tabRoutes } from './routes/all';
import { screenBoundary } from './screenBoundary';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  const rail = useWindowDimensions().width >= widths.railFrom;
  const navigation = useNavigation();
  const child = useSelectedChild();
  const add = () => (child ? openEntry({ childId: child.id }) : navigation.navigate('ChildEditor'));
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} rail={rail} onAdd={add} />}
      screenLayout={screenBoundary}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
    >
      {Object.entries(tabRoutes).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
