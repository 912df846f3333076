import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type Text as NativeText } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useInitialFocus } from '@/hooks/use-screen-reader';

import { OverflowScroll } from '../layout/overflow-scroll';
import { Heading } from '../primitives/heading';

export interface SheetProps extends PropsWithChildren {
    title: string;
    /** Called for Android's back action and VoiceOver's escape gesture. */
    onDismiss: () => void;
    /** Stays in view below the scrolling content. */
    actions?: ReactElement;
    /** For a sheet of text only, over the bump. */
    passesTouches?: boolean;
}

/** A card at the bottom of its parent. It takes screen reader focus when it opens. */
export function Sheet({
    title,
    onDismiss,
    actions,
    passesTouches,
    children,
}: SheetProps): ReactElement {
    const titleRef = useInitialFocus<NativeText>();
    const Scroller = passesTouches ? OverflowScroll : ScrollView;
    useHardwareBack(onDismiss);

    return (
        <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            pointerEvents={passesTouches ? 'box-none' : 'auto'}
            style={styles.sheet}
        >
            <Scroller>
                <View pointerEvents={passesTouches ? 'none' : 'auto'} style={styles.content}>
                    <Heading ref={titleRef} variant="figure">
                        {title}
                    </Heading>
                    {children}
                </View>
            </Scroller>
            {actions && <View style={styles.actions}>{actions}</View>}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    sheet: {
        flexShrink: 1,
        marginTop: runtime.insets.top,
        overflow: 'hidden',
        borderTopStartRadius: theme.radius.card,
        borderTopEndRadius: theme.radius.card,
        backgroundColor: theme.colors.background,
    },
    content: {
        gap: theme.space(2.5),
        paddingTop: theme.space(6),
        paddingBottom: theme.space(3),
        paddingHorizontal: theme.space(6),
    },
    actions: { paddingTop: theme.space(2), paddingHorizontal: theme.space(4) },
}));
