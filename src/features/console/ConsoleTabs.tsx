import { Tabs } from 'expo-router/js-tabs';

import { ConsoleTabBar } from './ConsoleTabBar';

export function ConsoleTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => <ConsoleTabBar {...props} />}
    >
      <Tabs.Screen name="registrations" />
    </Tabs>
  );
}
