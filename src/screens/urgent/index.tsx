import type { ReactElement } from 'react';

import { UrgentGuidance } from '@/components/urgent/urgent-guidance';
import { useGoBack } from '@/hooks/use-navigation';

export function UrgentScreen(): ReactElement {
    return <UrgentGuidance onClose={useGoBack()} />;
}
