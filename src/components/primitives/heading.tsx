import type { ReactElement } from 'react';

import { Text, type TextProps } from './text';

export function Heading({ variant = 'subhead', ...props }: TextProps): ReactElement {
    return <Text role="heading" variant={variant} {...props} />;
}
