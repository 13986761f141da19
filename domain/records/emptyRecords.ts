import type { RecordCollections } from '@/types/records';

const DEFAULT_REMINDER_TIME = '09:00';

/** Returns the records of a fresh install. */
export function createEmptyRecords(defaultCurrency: string): RecordCollections {
	return {
		clients: [],
		invoices: [],
		payments: [],
		writeOffs: [],
		promises: [],
		events: [],
		templates: [],
		settings: {
			notificationsOn: false,
			reminderTime: DEFAULT_REMINDER_TIME,
			promiseRemindersOn: true,
			lastCurrency: defaultCurrency,
		},
	};
}
