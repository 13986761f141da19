import { type ReactNode, useEffect } from 'react';

import { useIsFocused } from 'expo-router';

import { NextMessageScreen } from '@/components/Message/NextMessageScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { findDailyProgress } from '@/domain/followUp/dailyProgress';
import { closeScreen, returnToQueue } from '@/hooks/navigation';
import { useQueryContext, useQueue, useRecords } from '@/hooks/useAppState';
import type { Invoice } from '@/types/records';

interface FollowUpDoneScreenProps {
	/** The invoice that was followed up or paid. */
	invoice: Invoice;
	/** The last message of a series ends on the Queue. */
	isInSeries: boolean;
}

/** Offers the next message that is due today, and closes itself when there is none. */
export function FollowUpDoneScreen({ invoice, isInSeries }: FollowUpDoneScreenProps): ReactNode {
	const progress = findDailyProgress(useRecords(), useQueue(), useQueryContext().today);
	// Not `useFocusEffect`, which renders its caller again after it mounts.
	const shouldClose = useIsFocused() && !progress;
	useEffect(() => {
		if (!shouldClose) return;
		if (isInSeries) returnToQueue();
		else closeScreen();
	}, [shouldClose, isInSeries]);

	if (progress)
		return <NextMessageScreen progress={progress} isAfterPayment={invoice.status === 'paid'} />;
	return (
		<Screen header={<ScreenHeader title='Follow-up' />}>
			<EmptyState
				icon='check'
				tone='success'
				title='Done'
				message='No other message is due today.'
			/>
		</Screen>
	);
}
