import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';

/** Marks a row that is locked on Free. */
export function ProBadge(): ReactNode {
	return <Badge label='Pro' icon='lock-outline' tone='accent' />;
}
