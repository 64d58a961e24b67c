import { Tabs } from 'expo-router/js-tabs';

import { BottomInsetScope } from '../Screen/BottomInsetScope';

import { type Tab, TabBar } from './TabBar';

/** A tab navigator that starts on the first of `tabs`, to which Android's back button also returns. */
export function BottomTabs({ tabs }: { tabs: [Tab, ...Tab[]] }) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <BottomInsetScope isConsumed>{children}</BottomInsetScope>}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      <Tabs.Screen name={tabs[0].name} />
    </Tabs>
  );
}
