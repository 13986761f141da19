import fc from 'fast-check';

import releasedBackup from '@/__tests__/fixtures/format1/backup.json';
import backupFormat1 from '@/__tests__/fixtures/format1/minimalBackup.json';
import { MIGRATED_RECORDS } from '@/__tests__/fixtures/migratedRecords';
import {
	BACKUP_OPTIONS,
	buildUncheckedBackupText,
	createBackupText,
	parseBackupText,
} from '@/__tests__/support/backupFile';
import {
	buildEventBase,
	buildClient,
	buildContext,
	buildReminderEvent,
	buildInvoice,
	buildPause,
	buildPayment,
	buildPromise,
	buildRecords,
	buildTimestamp,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { buildRecordHistory } from '@/__tests__/support/recordHistory';
import { buildInvoices } from '@/__tests__/support/scenario';
import { assertBackupSize, createBackup, parseBackup } from '@/domain/backup/backup';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
import { getJsonFields } from '@/utils/json';

const NOW = buildTimestamp('2027-03-12');
const BACKUP_TEXT = buildUncheckedBackupText(MIGRATED_RECORDS);

const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });
const invoiceArbitrary = fc.record({
	amountMinor: fc.integer({ min: 1, max: 999_999_999 }),
	currency: fc.constantFrom('EUR', 'JPY', 'BHD'),
	status: fc.constantFrom('active', 'archived'),
	notes: fc.option(textArbitrary, { nil: undefined }),
});
const recordsArbitrary = fc
	.tuple(textArbitrary, fc.array(invoiceArbitrary))
	.map(([text, invoiceFields]) => {
		const invoices = buildInvoices(...invoiceFields);
		const records = buildRecords({
			clients: [buildClient({ name: text })],
			invoices,
			payments: invoices.map(({ id }) => buildPayment({ id, invoiceId: id, amountMinor: 1 })),
			promises: invoices.map(({ id }) => buildPromise({ id, invoiceId: id, note: text })),
			events: invoices.map(({ id }) => buildReminderEvent({ id, invoiceId: id, summary: text })),
			templates: [{ stage: 'final', body: text }],
			settings: { senderName: text },
		});
		return reconcileAllInvoices(records, buildContext());
	});

const INVALID_RECORDS: [string, RecordOverrides][] = [
	["some invoices can't be read", { invoices: [buildInvoice({ amountMinor: 0.5 })] }],
	['one of the clients appears twice', { clients: [buildClient(), buildClient()] }],
	[
		'one of the templates appears twice',
		{
			templates: [
				{ stage: 'firm', body: 'a' },
				{ stage: 'firm', body: 'b' },
			],
		},
	],
	['two invoices with the same number', { invoices: buildInvoices({}, { number: 'inv-1' }) }],
	['INV-1 has no client', { clients: [] }],
	['payments belongs to no invoice', { payments: [buildPayment({ invoiceId: 'x' })] }],
	['promises belongs to no invoice', { promises: [buildPromise({ invoiceId: 'x' })] }],
	['history items belongs to no invoice', { events: [buildReminderEvent({ invoiceId: 'x' })] }],
	[
		'is missing a payment',
		{ events: [{ ...buildEventBase(), kind: 'payment_logged', paymentId: 'x' }] },
	],
	[
		'is missing a payment or a promise',
		{ events: [{ ...buildEventBase(), kind: 'promise_broken', promiseId: 'x' }] },
	],
	["some invoices can't be read", { invoices: [buildInvoice({ currency: 'ZZZ' })] }],
	["some settings can't be read", { settings: { lastCurrency: 'ZZZ' } }],
	['too large an amount', { invoices: [buildInvoice({ amountMinor: 100_000_000_000 })] }],
	['due before its issue date', { invoices: [buildInvoice({ issueDate: '2027-03-02' })] }],
	['payments above its amount', { payments: [buildPayment({ amountMinor: 100_001 })] }],
	["status that doesn't match", { invoices: [buildInvoice({ status: 'paid' })] }],
	['more than one open promise', { promises: [buildPromise(), buildPromise({ id: 'x' })] }],

	["some invoices can't be read", { invoices: [buildInvoice({ dueDate: '9999-12-31' })] }],
	["some invoices can't be read", { invoices: [buildInvoice({ issueDate: '0001-01-01' })] }],
	[
		"some invoices can't be read",
		{ invoices: [buildInvoice({ pause: buildPause({ earlierDayCount: 1e9 }) })] },
	],
	["some promises can't be read", { promises: [buildPromise({ promisedDate: '9999-12-31' })] }],
	[
		"some history items can't be read",
		{ events: [buildReminderEvent({ at: '9999-12-31T23:59:59.000Z' })] },
	],
	[
		"some history items can't be read",
		{ events: [buildReminderEvent({ at: `2027-01-01T00:00:00.${'0'.repeat(3_000_000)}Z` })] },
	],
];

function buildInvalidRecords(overrides: RecordOverrides) {
	return buildRecords({ invoices: [buildInvoice()], ...overrides });
}

describe('createBackup', () => {
	it('should name the file by date', async () => {
		const { fileName } = await createBackup(MIGRATED_RECORDS, NOW, BACKUP_OPTIONS);
		expect(fileName).toBe('dueward-backup-2027-03-12.json');
	});

	it('should write the SHA-256 digest of records that span several batches', async () => {
		const backup: unknown = JSON.parse(await createBackupText(buildRecordHistory(1100)));
		expect(JSON.parse(buildUncheckedBackupText(getJsonFields(backup).records))).toEqual(backup);
	});

	it('should report progress that never decreases', async () => {
		const fractions: number[] = [];
		await createBackup(buildRecordHistory(1100), NOW, {
			...BACKUP_OPTIONS,
			onProgress: async (fraction) => void fractions.push(fraction),
		});
		expect(fractions.length).toBeGreaterThan(20);
		expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
	});

	it.each(INVALID_RECORDS)(
		'should refuse records where %s (%#)',
		async (description, overrides) => {
			await expect(createBackupText(buildInvalidRecords(overrides))).rejects.toThrow(description);
		},
	);
});

describe('parseBackup', () => {
	it('should open a format 1 backup whole', async () => {
		expect(await parseBackupText(JSON.stringify(backupFormat1))).toEqual({
			createdAt: '2027-03-12T11:00:00.000Z',
			records: MIGRATED_RECORDS,
			problems: [],
		});
	});

	it.each(['1970', '2027', '2099', '2999'])(
		'should find no problem in a format 1 backup whose timestamps are in %s',
		async (year) => {
			const recordsJson = JSON.stringify(releasedBackup.records).replace(
				/\d{4}(?=-\d\d-\d\dT)/g,
				year,
			);
			const backup = await parseBackupText(buildUncheckedBackupText(JSON.parse(recordsJson), 1));
			expect(backup.problems).toEqual([]);
		},
	);

	it('should return any records that were backed up', async () => {
		const property = fc.asyncProperty(recordsArbitrary, async (records) => {
			expect((await parseBackupText(await createBackupText(records))).records).toEqual(records);
		});

		await fc.assert(property, { seed: 1, numRuns: 50 });
	});

	it.each([
		['indentation', Buffer.from(JSON.stringify(backupFormat1, null, 4))],
		['CRLF', Buffer.from(JSON.stringify(backupFormat1, null, 2).replaceAll('\n', '\r\n'))],
		['a byte order mark', Buffer.from(`\ufeff${BACKUP_TEXT}`)],
		['UTF-16', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le')],
		['escaped characters', Buffer.from(BACKUP_TEXT.replace('ü', '\\u00fc'))],
	])('should accept a copy saved with %s', async (_name, bytes) => {
		expect((await parseBackup(bytes, buildContext(), BACKUP_OPTIONS)).records).toEqual(
			MIGRATED_RECORDS,
		);
	});

	it('should drop a field that no schema bounds', async () => {
		const text = buildUncheckedBackupText({
			...buildRecords(),
			clients: [{ ...buildClient(), extra: 'x' }],
		});
		expect((await parseBackupText(text)).records.clients).toEqual([buildClient()]);
	});

	it.each([
		['a truncated file', BACKUP_TEXT.slice(0, -40), 'incomplete or damaged'],
		['a changed amount', BACKUP_TEXT.replace('100000', '100001'), 'changed after it was made'],
		['a changed date', BACKUP_TEXT.replace('"2027-', '"2028-'), 'changed after it was made'],
		['a removed checksum', BACKUP_TEXT.replace('checksum', 'x'), 'changed after it was made'],
		['a newer version', '{"format":"dueward-backup","formatVersion":3}', 'newer version'],
		['other JSON', '{"invoices":[]}', "isn't a Dueward backup"],
		['a CSV file', 'number,client', "isn't a Dueward backup"],
		['an empty file', '', "isn't a Dueward backup"],
	])('should refuse %s', async (_name, text, expectedMessage) => {
		await expect(parseBackupText(text)).rejects.toThrow(expectedMessage);
	});

	describe.each(INVALID_RECORDS)('an unchecked backup where %s (%#)', (description, overrides) => {
		const text = buildUncheckedBackupText(buildInvalidRecords(overrides));

		it('should report the problem', async () => {
			expect((await parseBackupText(text)).problems[0]?.description).toContain(description);
		});

		it('should return records that pass every check', async () => {
			const { records } = await parseBackupText(text);
			expect((await parseBackupText(buildUncheckedBackupText(records))).problems).toEqual([]);
		});
	});
});

describe('assertBackupSize', () => {
	it('should accept all that storage holds on Android', () => {
		expect(() => assertBackupSize(128 * 1024 * 1024)).not.toThrow();
	});

	it('should name the limit', () => {
		expect(() => assertBackupSize(209_715_201)).toThrow('200 MB');
	});
});
