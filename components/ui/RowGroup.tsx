import { Children, isValidElement, type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';

const PAGE_ROW_COUNT = 15;

/** A card of divided rows. A long group mounts one page at a time. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
	const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<Card className='px-4'>
			{rows.slice(0, visibleRowCount).map((row, index) => (
				<View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
					{row}
				</View>
			))}
			{rows.length > visibleRowCount && (
				<TextButton
					label='Show more'
					className='border-t border-border'
					onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
				/>
			)}
		</Card>
	);
}
