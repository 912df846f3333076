import type { ReactElement, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ScrollContentProps extends ScrollViewProps {
    /** Rendered edge to edge, above the padded content. */
    hero?: ReactElement;
    ref?: Ref<ScrollView>;
}

export function ScrollContent({ hero, children, ...props }: ScrollContentProps): ReactElement {
    return (
        <ScrollView
            // A hardware keyboard can then scroll a page that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.container}
            {...props}
        >
            {hero}
            <View style={styles.content}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { flexGrow: 1 },
    content: { flexGrow: 1, gap: theme.space(5), padding: theme.space(4) },
}));
