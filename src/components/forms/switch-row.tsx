import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '../icons/paths';
import { GroupRow } from '../layout/group-row';

interface SwitchRowProps {
    title: string;
    icon: IconName;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes it one large target and one accessibility element. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
    return (
        <GroupRow
            role="switch"
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            accessory={
                <View style={styles.track(isOn)}>
                    <View style={styles.thumb} />
                </View>
            }
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    track: (isOn: boolean) => ({
        width: 52,
        padding: 3,
        alignItems: isOn ? 'flex-end' : 'flex-start',
        borderRadius: theme.radius.pill,
        backgroundColor: isOn ? theme.colors.chartMark : theme.colors.controlOutline,
    }),
    thumb: {
        width: 26,
        height: 26,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.thumb,
    },
}));
