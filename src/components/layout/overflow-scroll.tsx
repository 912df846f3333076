import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const MIN_SCROLL_HEIGHT = 56;

/** Content over the tap target. It takes no touches itself, unless it has to scroll to fit. */
export function OverflowScroll({ children }: PropsWithChildren): ReactElement {
    const [availableHeight, setAvailableHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const isOverflowing = contentHeight > availableHeight + 1;
    const content = (
        <View
            pointerEvents="box-none"
            onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        >
            {children}
        </View>
    );

    return (
        <View
            pointerEvents={isOverflowing ? 'auto' : 'box-none'}
            onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
            style={[styles.container, isOverflowing && styles.scrolling]}
        >
            {isOverflowing ? <ScrollView persistentScrollbar>{content}</ScrollView> : content}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexShrink: 1, overflow: 'hidden' },
    scrolling: { minHeight: MIN_SCROLL_HEIGHT },
});
