import backup from '@/__tests__/fixtures/format1/backup.json';
import { parseBackupText } from '@/__tests__/support/backupFile';
import { ignoreProgress } from '@/dev/recordInput';
import { describeEvent } from '@/domain/history/eventDescriptions';
import { migrateRecords } from '@/domain/records/migrations/migrations';
import { getChildRecord, getInvoiceRecords } from '@/domain/records/recordIndex';
import type { RecordCollections } from '@/types/records';
import { createFormatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

let records: RecordCollections;
const formatter = createFormatter({ languageTag: 'en-US', today: '2027-03-15', currencies: [] });

/** Returns the event as format 1 showed it: one sentence with the note, of at most 200 characters. */
function getHistoryLine(invoiceId: string, eventId: string) {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const event = getChildRecord(invoiceRecords.events, eventId);
	const description = describeEvent(event, invoiceRecords, formatter);
	const line = joinDetails(...new Set([description, event.summary]));
	return line.length > 200 ? `${line.slice(0, 199)}…` : line;
}

describe('migrateToFormat2', () => {
	beforeAll(async () => {
		({ records } = await parseBackupText(JSON.stringify(backup)));
	});

	it.each(['clients', 'payments', 'promises', 'settings'] as const)(
		'should keep every value of the %s',
		(name) => {
			expect(records[name]).toMatchObject(backup.records[name]);
		},
	);

	it('should keep every value of the invoices but the backdated startDate', () => {
		const expectedInvoices = backup.records.invoices.filter(({ id }) => id !== 'paused-twice');
		expect(records.invoices.filter(({ id }) => id !== 'paused-twice')).toMatchObject(
			expectedInvoices,
		);
	});

	it('should split a backdated startDate into the true date and a day count', () => {
		expect(getInvoiceRecords(records, 'paused-twice').invoice.pause).toEqual({
			reason: 'snoozed',
			startDate: '2027-03-02',
			resumeDate: '2027-03-13',
			earlierDayCount: 7,
		});
	});

	it.each(backup.records.events)(
		'should keep the history line of $kind event $id',
		({ id, invoiceId, summary }) => {
			expect(getHistoryLine(invoiceId, id)).toBe(summary);
		},
	);

	it('should leave only typed text as a note', () => {
		expect(records.events.filter(({ kind }) => kind === 'note')).toMatchObject([
			{ summary: 'Cheque has not cleared · chase the bank' },
		]);
	});

	it('should separate a private note from a sentence that it cannot type', () => {
		expect(getInvoiceRecords(records, 'promise-open').events[0]).toMatchObject({
			kind: 'untyped',
			description: '€500.00 promised for Feb 20',
			summary: 'First call · before lunch',
		});
	});

	it('should link a promise_broken event without promiseId to its promise', async () => {
		const events = backup.records.events
			.filter(({ kind }) => kind === 'promise_broken')
			.map((event) => ({ ...event, promiseId: undefined }));
		expect(
			await migrateRecords({ ...backup.records, events }, 1, { onProgress: ignoreProgress }),
		).toMatchObject({
			events: [
				{ promiseId: 'generated-15' },
				{ promiseId: 'generated-13' },
				{ promiseId: 'generated-38' },
			],
		});
	});

	it('should not modify its argument', async () => {
		const format1Records = structuredClone(backup.records);
		await migrateRecords(format1Records, 1, { onProgress: ignoreProgress });
		expect(format1Records).toEqual(backup.records);
	});

	it("should complete a reminder that has only the specification's fields", async () => {
		const reminder = {
			invoiceId: 'included',
			at: '2027-02-01T09:00:00.000Z',
			kind: 'reminder_sent',
			summary: 'Sent',
		};
		const events = [
			{ ...reminder, id: 'a', step: 1 },
			{ ...reminder, id: 'b', step: 2 },
		];
		expect(
			await migrateRecords({ ...backup.records, events }, 1, { onProgress: ignoreProgress }),
		).toMatchObject({
			events: [
				{ stage: 'friendly', previousStep: 0 },
				{ stage: 'firm', previousStep: 1 },
			],
		});
	});
});
