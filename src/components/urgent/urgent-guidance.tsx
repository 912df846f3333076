import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSettings } from '@/hooks/use-app';
import { useLocale } from '@/hooks/use-locale';

import { IconButton } from '../buttons/icon-button';
import { Screen } from '../layout/screen';
import { ScrollContent } from '../layout/scroll-content';
import { Heading } from '../primitives/heading';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';
import { CallButton } from './call-button';

const TOPICS = ['when', 'first', 'always', 'noAnswer'] as const;

/** The whole Urgent screen. It needs no database, navigator or finished onboarding. */
export function UrgentGuidance({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useLocale();
    const phoneNumber = useSettings((state) => state.careTeamPhone);

    const hero = (
        <Column gap={3} style={styles.hero}>
            <IconButton
                label={t('common.close')}
                icon="close"
                variant="onAccent"
                onPress={onClose}
            />
            <Heading variant="figure" color="onAccent">
                {t('safety.urgent.title')}
            </Heading>
            <Text variant="subhead" weight="semibold" color="onAccent">
                {t('safety.urgent.subtitle')}
            </Text>
        </Column>
    );

    return (
        <Screen omitInset="top" footer={phoneNumber && <CallButton phoneNumber={phoneNumber} />}>
            <StatusBar style="dark" />
            <View style={styles.statusBarBackground} />
            <ScrollContent hero={hero} bounces={false}>
                {TOPICS.map((topic) => (
                    <Column key={topic} gap={1}>
                        <Heading>{t(`safety.urgent.${topic}Heading`)}</Heading>
                        <Text>{t(`safety.urgent.${topic}Body`)}</Text>
                    </Column>
                ))}
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    statusBarBackground: { height: runtime.insets.top, backgroundColor: theme.colors.accent },
    hero: {
        paddingTop: theme.space(3),
        paddingBottom: theme.space(6),
        paddingHorizontal: theme.space(4),
        marginBottom: theme.space(1),
        borderBottomStartRadius: theme.radius.card,
        borderBottomEndRadius: theme.radius.card,
        backgroundColor: theme.colors.accent,
    },
}));
