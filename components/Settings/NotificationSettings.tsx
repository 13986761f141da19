import { type ReactNode, useState } from 'react';

import { lightFormat } from 'date-fns/lightFormat';

import { PermissionBanner } from '@/components/Settings/PermissionBanner';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowSection } from '@/components/ui/RowSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActions, useServices } from '@/context/AppContext';
import { useFormatter, useSettings } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';
import { toLocalInstant } from '@/utils/calendar';

/** A date without a daylight-saving change, on which every time of day exists. */
const REFERENCE_DATE = '2025-01-15';

export function NotificationSettings(): ReactNode {
	const { DateTimeDialog } = useServices();
	const { setNotificationsOn, updateSettings } = useActions();
	const { notificationsOn, reminderTime, promiseRemindersOn } = useSettings();
	const { formatTime } = useFormatter();
	const { runTask } = useTask();
	const [isTimeDialogOpen, setIsTimeDialogOpen] = useState(false);
	const reminderInstant = toLocalInstant(REFERENCE_DATE, reminderTime);

	function handleTimeConfirm(instant: Date): void {
		setIsTimeDialogOpen(false);
		runTask(() => updateSettings({ reminderTime: lightFormat(instant, 'HH:mm') }));
	}

	return (
		<>
			<PermissionBanner />
			<RowSection title='Notifications'>
				<SwitchRow
					icon='bell-outline'
					tone='warning'
					title='Allow notifications'
					subtitle='On the day a follow-up is due'
					value={notificationsOn}
					onChange={(isOn) => runTask(() => setNotificationsOn(isOn))}
				/>
				<ListRow
					icon='clock-outline'
					tone='warning'
					title='Reminder time'
					subtitle='Roughly when they arrive'
					trailing={<Badge label={formatTime(reminderInstant)} />}
					onPress={() => setIsTimeDialogOpen(true)}
				/>
				<SwitchRow
					icon='handshake-outline'
					tone='warning'
					title='Promise reminders'
					subtitle={
						notificationsOn ? 'On the day a payment is promised' : 'Once notifications are on'
					}
					value={promiseRemindersOn}
					onChange={(isOn) => runTask(() => updateSettings({ promiseRemindersOn: isOn }))}
				/>
			</RowSection>
			{isTimeDialogOpen && (
				<DateTimeDialog
					mode='time'
					title='Reminder time'
					value={reminderInstant}
					onConfirm={handleTimeConfirm}
					onCancel={() => setIsTimeDialogOpen(false)}
				/>
			)}
		</>
	);
}
