import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { clsx } from 'clsx';

/** The dark banner at the top of a screen. Its text uses the `onSummary` and `accent` colors. */
export function SummaryCard({ className, ...viewProps }: ViewProps): ReactNode {
	return (
		<View className={clsx('rounded-[20px] bg-summary px-[18px] py-3', className)} {...viewProps} />
	);
}
