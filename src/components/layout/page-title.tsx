import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '../primitives/heading';
import { Row } from '../primitives/stack';

/** The large title of a top-level screen, with an optional action beside it. */
export function PageTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
    return (
        <Row gap={2} style={styles.row}>
            <Heading variant="title" style={styles.title}>
                {title}
            </Heading>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        minHeight: theme.size.target,
        marginTop: theme.space(2),
    },
    title: { flexShrink: 1 },
}));
