import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';

import { Icon } from '../icons/icon';
import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';

const TABS = [
    { routeName: 'index', labelKey: 'tabs.count', icon: 'target' },
    { routeName: 'history', labelKey: 'tabs.history', icon: 'chart' },
    { routeName: 'learn', labelKey: 'tabs.learn', icon: 'book' },
    { routeName: 'settings', labelKey: 'tabs.settings', icon: 'sliders' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
    const { t } = useLocale();
    const selectedRouteName = state.routes[state.index]?.name;

    return (
        <View role="tablist" style={styles.bar}>
            {TABS.map(({ routeName, labelKey, icon }) => {
                const isSelected = routeName === selectedRouteName;
                const color = isSelected ? 'text' : 'textMuted';
                return (
                    <Pressable
                        key={routeName}
                        // iOS has no trait for the tab role, and would read it as plain text.
                        role={Platform.OS === 'ios' ? 'button' : 'tab'}
                        label={t(labelKey)}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(routeName)}
                        style={styles.tab}
                    >
                        <Icon name={icon} size={24} color={color} />
                        <Text
                            variant="label"
                            weight={isSelected ? 'bold' : 'regular'}
                            color={color}
                        >
                            {t(labelKey)}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        paddingBottom: runtime.insets.bottom,
        borderTopStartRadius: theme.radius.field,
        borderTopEndRadius: theme.radius.field,
        backgroundColor: theme.colors.tabBar,
    },
    // A tab with a long label takes the width it needs from the others.
    tab: {
        flexGrow: 1,
        minWidth: '20%',
        minHeight: 60,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(0.5),
    },
}));
