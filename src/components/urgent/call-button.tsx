import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';
import { formatPhoneNumber } from '@/locale/phrases';

import { Button } from '../buttons/button';
import { Message } from '../feedback/message';
import { Text } from '../primitives/text';

/** Shows the number only if the device cannot call it. */
export function CallButton({ phoneNumber }: { phoneNumber: string }): ReactElement {
    const locale = useLocale();
    const { dialNumber } = useServices();
    const [hasFailed, setHasFailed] = useState(false);

    return (
        <>
            {hasFailed && (
                <>
                    <Message text={locale.t('safety.urgent.callFailed')} />
                    <Text variant="heading" align="center" selectable>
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
