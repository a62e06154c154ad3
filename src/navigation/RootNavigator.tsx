import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { Pages } from '../features/routing/pages';
import { t } from '../i18n/text';
import { ChartScreen } from '../screens/chart/ChartScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { OfflineScreen } from '../screens/offline/OfflineScreen';
import { RoutesScreen } from '../screens/routes/RoutesScreen';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { PageHeader } from './PageHeader';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const guarded = ({ children }: { children: ReactElement }): ReactElement => <ErrorBoundary>{children}</ErrorBoundary>;

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Chart" component={ChartScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="Offline" component={OfflineScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator({ pages }: { pages: Pages }): ReactElement {
  return (
    <Stack.Navigator screenLayout={guarded} screenOptions={{ header: (props) => <PageHeader {...props} /> }}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      {Object.entries(pages).map(([name, { title, component }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType<object>}
          options={{ title: t(title) }}
        />
      ))}
    </Stack.Navigator>
  );
}
