import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { Footprint } from '@/components/illustrations/bump';
import { Header } from '@/components/layout/header';
import { IconParagraph } from '@/components/layout/icon-paragraph';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { APP_NAME } from '@/constants/app';
import { useLocale } from '@/hooks/use-locale';
import { FIXED_COLORS } from '@/theme/themes';

const TOPICS = [
    { icon: 'info', headingKey: 'about.disclaimerHeading', textKey: 'safety.disclaimer' },
    { icon: 'phone', headingKey: 'about.monitoringHeading', textKey: 'safety.noMonitoring' },
    { icon: 'twins', headingKey: 'about.twinsHeading', textKey: 'safety.twins' },
    { icon: 'lock', headingKey: 'about.privacyHeading', textKey: 'about.privacyBody' },
    { icon: 'book', headingKey: 'about.textHeading', textKey: 'about.textBody' },
] as const;

export function AboutScreen(): ReactElement {
    const { t } = useLocale();
    return (
        <Screen>
            <Header title={t('about.title')} />
            <ScrollContent>
                <Column gap={1} style={styles.identity}>
                    <View aria-hidden>
                        <Svg width={88} height={88} viewBox="-44 -44 88 88">
                            <Circle r={40} fill={FIXED_COLORS.accent} />
                            <Footprint transform="translate(-3 2) rotate(20)" />
                        </Svg>
                    </View>
                    <Text variant="figure">{APP_NAME}</Text>
                    <Text variant="secondary" color="textMuted">
                        {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
                    </Text>
                </Column>
                {TOPICS.map(({ icon, headingKey, textKey }) => (
                    <IconParagraph
                        key={icon}
                        icon={icon}
                        heading={t(headingKey)}
                        text={t(textKey)}
                    />
                ))}
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center' },
});
