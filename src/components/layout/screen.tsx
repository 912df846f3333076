import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ScreenProps extends PropsWithChildren {
    /** Stays in view below the content and above the keyboard. */
    footer?: ReactNode;
    /** Covers the content but never the footer, which holds the Urgent link. */
    dialog?: ReactNode;
    /** The edge whose system inset is handled elsewhere: by the tab bar, or by a full-bleed header. */
    omitInset?: 'top' | 'bottom';
}

export function Screen({ children, footer, dialog, omitInset }: ScreenProps): ReactElement {
    return (
        <View style={[styles.screen, omitInset !== 'bottom' && styles.bottomInset]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={styles.fill}>
                    <View
                        aria-hidden={Boolean(dialog)}
                        style={[styles.fill, omitInset !== 'top' && styles.topInset]}
                    >
                        {children}
                    </View>
                    {dialog}
                </View>
                {footer && <View style={styles.footer}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    fill: { flex: 1 },
    // Not style functions: those miss an inset change that precedes their first call.
    topInset: { paddingTop: runtime.insets.top },
    bottomInset: { paddingBottom: Math.max(runtime.insets.bottom, theme.space(2)) },
    footer: {
        gap: theme.space(2),
        paddingVertical: theme.space(2),
        paddingHorizontal: theme.space(4),
    },
}));
