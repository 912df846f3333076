import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLocale } from '@/hooks/use-locale';

import type { ButtonProps } from '../buttons/button';
import { ButtonPair } from '../buttons/button-pair';
import { Sheet, type SheetProps } from './sheet';

interface DialogProps extends Omit<SheetProps, 'actions' | 'passesTouches'> {
    confirm: ButtonProps;
    /** Replaces the Cancel button. */
    decline?: ButtonProps;
}

/** A question with two answers, for the `dialog` slot of a Screen. */
export function Dialog({ confirm, decline, ...props }: DialogProps): ReactElement {
    const { t } = useLocale();
    const cancel = { label: t('common.cancel'), onPress: props.onDismiss };
    return (
        <View style={styles.scrim}>
            <Sheet
                actions={
                    <ButtonPair
                        start={decline ?? cancel}
                        end={{ ...confirm, guardsDoubleTap: true }}
                    />
                }
                {...props}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    scrim: {
        position: 'absolute',
        inset: 0,
        justifyContent: 'flex-end',
        backgroundColor: theme.colors.scrim,
    },
}));
