import type { ReactNode } from 'react';

import { PromptCard } from '@/components/Queue/PromptCard';
import { getOfferTitle } from '@/components/Queue/queueTexts';
import { useActions } from '@/context/AppContext';
import { useQueryContext, useSettings } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';
import type { IsoDate } from '@/types/records';
import { toLocalInstant } from '@/utils/calendar';

interface NotificationOfferProps {
	/** The date of the next follow-up, when none is due today. */
	nextDate?: IsoDate;
}

export function NotificationOffer({ nextDate }: NotificationOfferProps): ReactNode {
	const { setNotificationsOn, updateSettings } = useActions();
	const { reminderTime } = useSettings();
	const context = useQueryContext();
	const { runTask } = useTask();
	const time = context.formatter.formatTime(toLocalInstant(context.today, reminderTime));
	return (
		<PromptCard
			icon='bell-ring-outline'
			tone='warning'
			title={getOfferTitle(nextDate, context)}
			message={`Dueward can tell you at ${time} on the days a follow-up is due.`}
			acceptLabel='Turn on'
			dismissLabel='Not now'
			onAccept={() => runTask(() => setNotificationsOn(true))}
			onDismiss={() => runTask(() => updateSettings({ isNotificationOfferAnswered: true }))}
		/>
	);
}
