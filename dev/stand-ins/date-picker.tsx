import type { ReactElement } from 'react';

import type { InlineDatePickerProps } from '@/services/types';

export function DateInput(props: InlineDatePickerProps): ReactElement {
    return (
        <input
            type="date"
            aria-label={props.label}
            value={props.value}
            min={props.minDate}
            max={props.maxDate}
            onChange={(event) => props.onChange(event.target.value)}
            style={{
                boxSizing: 'border-box',
                width: '100%',
                padding: 16,
                border: '1px solid #858585',
                borderRadius: 20,
                font: '600 18px Inter',
                colorScheme: props.colorScheme,
            }}
        />
    );
}
