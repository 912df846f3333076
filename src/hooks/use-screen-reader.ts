import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import type { ScreenReader } from '@/services/types';

import { useServices } from './use-app';

/** Screen readers ignore a focus request for a view that has not been laid out. */
const FOCUS_DELAY_MS = 150;

function scheduleFocus(
    screenReader: ScreenReader,
    ref: RefObject<HostInstance | null>,
): () => void {
    const timer = setTimeout(() => {
        if (ref.current) screenReader.moveFocus(ref.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
}

/** Moves screen reader focus to the returned ref when the component mounts. */
export function useInitialFocus<Target extends HostInstance>(): RefObject<Target | null> {
    const { screenReader } = useServices();
    const ref = useRef<Target>(null);
    useEffect(() => scheduleFocus(screenReader, ref), [screenReader]);
    return ref;
}

/** Moves screen reader focus to the returned ref after each change that `shouldFocus` accepts. */
export function useFocusOnChange<Target extends HostInstance, Value>(
    value: Value,
    shouldFocus: (previous: Value, next: Value) => boolean,
): RefObject<Target | null> {
    const { screenReader } = useServices();
    const isScreenFocused = useIsFocused();
    const ref = useRef<Target>(null);
    const previousRef = useRef(value);

    useEffect(() => {
        const previous = previousRef.current;
        previousRef.current = value;
        const isDue = isScreenFocused && previous !== value && shouldFocus(previous, value);
        return isDue ? scheduleFocus(screenReader, ref) : undefined;
    }, [value, shouldFocus, isScreenFocused, screenReader]);
    return ref;
}

function hasClosed(_wasOpen: boolean, isOpen: boolean): boolean {
    return !isOpen;
}

/** Moves screen reader focus back to the returned ref when a dialog closes. */
export function useFocusReturn<Target extends HostInstance>(
    isDialogOpen: boolean,
): RefObject<Target | null> {
    return useFocusOnChange<Target, boolean>(isDialogOpen, hasClosed);
}

/** Announces `text` when the component mounts and whenever it changes. */
export function useAnnouncement(text: string): void {
    const { screenReader } = useServices();
    useEffect(() => screenReader.announce(text), [screenReader, text]);
}
