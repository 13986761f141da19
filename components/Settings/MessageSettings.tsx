import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { ProBadge } from '@/components/Paywall/ProBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowSection } from '@/components/ui/RowSection';
import type { Schedule } from '@/domain/followUp/schedule';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext, useSettings } from '@/hooks/useAppState';
import { joinDetails } from '@/utils/text';

function describeSchedule({ stepDays, skipWeekends }: Schedule): string {
	const days = `${stepDays[1]}, ${stepDays[2]}, ${stepDays[3]} and ${stepDays[4]} days overdue`;
	return joinDetails(days, skipWeekends ? 'skips weekends' : undefined);
}

export function MessageSettings(): ReactNode {
	const { isPro, schedule } = useQueryContext();
	const { senderName } = useSettings();

	function handleTemplatesPress(): void {
		if (isPro) router.navigate('/settings/templates');
		else openPaywall('templates');
	}

	function handleSchedulePress(): void {
		if (isPro) router.navigate('/settings/schedule');
		else openPaywall('sequence');
	}

	return (
		<RowSection title='Messages'>
			<ListRow
				icon='account-edit-outline'
				tone='info'
				title='Your details'
				subtitle={senderName ?? 'A name to sign with, and how to pay you'}
				onPress={() => router.navigate('/settings/details')}
			/>
			<ListRow
				icon='email-edit-outline'
				tone='info'
				title='Message templates'
				subtitle='The text for each stage'
				trailing={isPro ? undefined : <ProBadge />}
				onPress={handleTemplatesPress}
			/>
			<ListRow
				icon='calendar-clock-outline'
				tone='info'
				title='Follow-up schedule'
				subtitle={describeSchedule(schedule)}
				trailing={isPro ? undefined : <ProBadge />}
				onPress={handleSchedulePress}
			/>
		</RowSection>
	);
}
