import {
	Children,
	Fragment,
	isValidElement,
	type PropsWithChildren,
	type ReactNode,
	useState,
} from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';

interface RowGroupProps extends PropsWithChildren {
	isDivided?: boolean;
}

const PAGE_ROW_COUNT = 15;

/** A card of rows. A long group mounts one page at a time. */
export function RowGroup({ children, isDivided = true }: RowGroupProps): ReactNode {
	const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<Card className={clsx('px-4', !isDivided && 'py-1.5')}>
			{rows.slice(0, visibleRowCount).map((row, index) => (
				<Fragment key={row.key}>
					{isDivided && index > 0 && <View className='h-px bg-border' />}
					{row}
				</Fragment>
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
