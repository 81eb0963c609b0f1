import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, TABS } from './tab-bar';

/** Each screen draws its own header. */
const OPTIONS = { headerShown: false };

export function ScreenStack(): ReactNode {
  return <Stack screenOptions={OPTIONS} />;
}

export function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={OPTIONS} backBehavior="history" tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
