import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountingScreen } from '@/screens/accounting/AccountingScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { PropertiesScreen } from '@/screens/properties/PropertiesScreen';
import { ToolsScreen } from '@/screens/tools/ToolsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Properties" component={PropertiesScreen} />
      <Tab.Screen name="Accounting" component={AccountingScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
