import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServices } from '@/hooks/use-app';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocale } from '@/hooks/use-locale';
import { formatPhoneNumber } from '@/locale/phrases';

import { Button } from '../buttons/button';
import { Message } from '../feedback/message';
import { Text } from '../primitives/text';

/** Shows the number only if the device cannot call it. */
export function CallButton({ phoneNumber }: { phoneNumber: string }): ReactElement {
    const locale = useLocale();
    const { dialNumber } = useServices();
    const isLargeText = useIsLargeText();
    const [hasFailed, setHasFailed] = useState(false);

    return (
        <>
            {hasFailed && (
                <>
                    <ScrollView style={styles.failure}>
                        <Message text={locale.t('safety.urgent.callFailed')} />
                    </ScrollView>
                    <Text
                        variant={isLargeText ? 'secondary' : 'heading'}
                        weight="heavy"
                        align="center"
                        selectable
                    >
                        {formatPhoneNumber(locale, phoneNumber)}
                    </Text>
                </>
            )}
            <Button
                icon="phone"
                label={locale.t('safety.urgent.call')}
                onPress={() => dialNumber(phoneNumber).catch(() => setHasFailed(true))}
            />
        </>
    );
}

const styles = StyleSheet.create((_theme, runtime) => ({
    // With large text the message would otherwise push the guidance off a small screen.
    failure: { maxHeight: runtime.screen.height * 0.28 },
}));
