import { type ReactNode, useMemo } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { describePosition, findDailyProgress } from '@/domain/followUp/dailyProgress';
import { useQueryContext, useQueue, useRecords } from '@/hooks/useAppState';

interface MessageHeaderProps {
	isInSeries: boolean;
	onLogPayment: () => void;
}

export function MessageHeader({ isInSeries, onLogPayment }: MessageHeaderProps): ReactNode {
	const records = useRecords();
	const queue = useQueue();
	const { today, formatter } = useQueryContext();
	const progress = useMemo(
		() => (isInSeries ? findDailyProgress(records, queue, today) : undefined),
		[isInSeries, records, queue, today],
	);
	return (
		<ScreenHeader
			title='Follow-up'
			subtitle={progress && describePosition(progress, formatter)}
			link={{ label: 'Already paid?', onPress: onLogPayment }}
		/>
	);
}
