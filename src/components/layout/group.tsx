import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Separator } from './separator';

/** A card of rows with a separator between each two. */
export function Group({ children, ...props }: ViewProps): ReactElement {
    return (
        <View style={styles.group} {...props}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={index}>
                    {index > 0 && <Separator />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    group: {
        paddingVertical: theme.space(0.5),
        paddingHorizontal: theme.space(5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
}));
