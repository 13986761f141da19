import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

interface GroupedRowProps {
	isFirst: boolean;
	isLast: boolean;
	children: ReactNode;
}

/** One row of a card in a `VirtualList`, where no view can enclose a section. See `RowGroup`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
	return (
		<View
			className={clsx(
				'border-x border-border bg-surface px-3.5',
				isFirst && 'rounded-t-card border-t',
				isLast && 'rounded-b-card border-b',
			)}>
			{!isFirst && <View className='h-px bg-border' />}
			{children}
		</View>
	);
}
