import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/layout/tab-bar';

export function TabNavigator(): ReactElement {
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="index" />
            <Tabs.Screen name="history" />
            <Tabs.Screen name="learn" />
            <Tabs.Screen name="settings" />
        </Tabs>
    );
}
