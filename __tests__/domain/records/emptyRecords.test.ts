import { createEmptyRecords } from '@/domain/records/emptyRecords';

describe('createEmptyRecords', () => {
	it('should use the defaults of a fresh install', () => {
		expect(createEmptyRecords('CHF').settings).toEqual({
			notificationsOn: false,
			reminderTime: '09:00',
			promiseRemindersOn: true,
			lastCurrency: 'CHF',
		});
	});
});
