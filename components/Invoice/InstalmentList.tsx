import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { InstalmentRow } from '@/components/Invoice/InstalmentRow';
import { TextButton } from '@/components/ui/TextButton';
import { type Instalment, isUnpaid } from '@/domain/promises/instalments';
import { useFormatter } from '@/hooks/useAppState';

interface InstalmentListProps {
	instalments: readonly Instalment[];
	currency: string;
}

const INITIAL_EARLIER_ROW_COUNT = 2;
const INITIAL_LATER_ROW_COUNT = 2;
const PAGE_ROW_COUNT = 24;

/** Shows the current instalment, its neighbors and the last one. The others mount a page at a time. */
export function InstalmentList({ instalments, currency }: InstalmentListProps): ReactNode {
	const { formatCount } = useFormatter();
	const [earlierRowCount, setEarlierRowCount] = useState(INITIAL_EARLIER_ROW_COUNT);
	const [laterRowCount, setLaterRowCount] = useState(INITIAL_LATER_ROW_COUNT);
	const currentIndex = Math.max(0, instalments.findIndex(isUnpaid));
	const startIndex = Math.max(0, currentIndex - earlierRowCount);
	const endIndex = Math.min(instalments.length - 1, currentIndex + 1 + laterRowCount);

	function renderRow(instalment: Instalment): ReactNode {
		const isCurrent = instalment === instalments[currentIndex];
		return (
			<InstalmentRow
				key={instalment.date}
				instalment={instalment}
				currency={currency}
				isCurrent={isCurrent}
			/>
		);
	}

	/** A single row needs no more space than the button that would replace it. */
	function renderCollapsedRows(
		rows: readonly Instalment[],
		noun: string,
		onExpand: () => void,
	): ReactNode {
		if (rows.length <= 1) return rows.map(renderRow);
		return (
			<TextButton
				label={formatCount(rows.length, noun)}
				icon='unfold-more-horizontal'
				className='ml-4 self-start'
				onPress={onExpand}
			/>
		);
	}

	return (
		<View>
			{renderCollapsedRows(instalments.slice(0, startIndex), 'earlier payment', () =>
				setEarlierRowCount(earlierRowCount + PAGE_ROW_COUNT),
			)}
			{instalments.slice(startIndex, endIndex).map(renderRow)}
			{renderCollapsedRows(instalments.slice(endIndex, -1), 'more payment', () =>
				setLaterRowCount(laterRowCount + PAGE_ROW_COUNT),
			)}
			{instalments.slice(-1).map(renderRow)}
		</View>
	);
}
