import fc from 'fast-check';

import backupFormat1 from '@/__tests__/fixtures/format1/minimalBackup.json';
import { MIGRATED_RECORDS } from '@/__tests__/fixtures/migratedRecords';
import {
	buildEventBase,
	buildClient,
	buildContext,
	buildEvent,
	buildInvoice,
	buildPayment,
	buildPromise,
	buildRecords,
	buildTimestamp,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	assertBackupSize,
	createBackup,
	decodeBackupFile,
	parseBackup,
} from '@/domain/backup/backup';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';

const NOW = buildTimestamp('2027-03-12');
const BACKUP_TEXT = createBackup(MIGRATED_RECORDS, NOW).text;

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
			events: invoices.map(({ id }) => buildEvent({ id, invoiceId: id, summary: text })),
			templates: [{ stage: 'final', body: text }],
			settings: { senderName: text },
		});
		return reconcileAllInvoices(records, buildContext());
	});

describe('createBackup', () => {
	it('should name the file by date', () => {
		expect(createBackup(MIGRATED_RECORDS, NOW).fileName).toBe('dueward-backup-2027-03-12.json');
	});
});

describe('parseBackup', () => {
	it('should open a format 1 backup whole', () => {
		expect(parseBackup({ text: JSON.stringify(backupFormat1) })).toEqual({
			createdAt: '2027-03-12T11:00:00.000Z',
			records: MIGRATED_RECORDS,
		});
	});

	it('should return any records that were backed up', () => {
		const property = fc.property(recordsArbitrary, (records) => {
			expect(parseBackup(createBackup(records, NOW)).records).toEqual(records);
		});

		fc.assert(property, { seed: 1, numRuns: 50 });
	});

	it.each([
		['indentation', JSON.stringify(backupFormat1, null, 4)],
		['CRLF', JSON.stringify(backupFormat1, null, 2).replaceAll('\n', '\r\n')],
		['a byte order mark', `\ufeff${BACKUP_TEXT}`],
		['escaped characters', BACKUP_TEXT.replace('ü', '\\u00fc')],
	])('should accept a copy saved with %s', (_name, text) => {
		expect(parseBackup({ text }).records).toEqual(MIGRATED_RECORDS);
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
	])('should refuse %s', (_name, text, expectedMessage) => {
		expect(() => parseBackup({ text })).toThrow(expectedMessage);
	});

	it.each<[string, RecordOverrides]>([
		["some of its invoices can't be read", { invoices: [buildInvoice({ amountMinor: 0.5 })] }],
		['one of its clients appears twice', { clients: [buildClient(), buildClient()] }],
		[
			'one of its templates appears twice',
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
		['history entries belongs to no invoice', { events: [buildEvent({ invoiceId: 'x' })] }],
		[
			'is missing a payment',
			{ events: [{ ...buildEventBase(), kind: 'payment_logged', paymentId: 'x' }] },
		],
		['is missing a payment or a promise', { events: [buildEvent({ promiseId: 'x' })] }],
		['INV-1 has an unknown currency', { invoices: [buildInvoice({ currency: 'ZZZ' })] }],
		['default currency is unknown', { settings: { lastCurrency: 'ZZZ' } }],
		['too large an amount', { invoices: [buildInvoice({ amountMinor: 100_000_000_000 })] }],
		['due before its issue date', { invoices: [buildInvoice({ issueDate: '2027-03-02' })] }],
		['payments above its amount', { payments: [buildPayment({ amountMinor: 100_001 })] }],
		["status that doesn't match", { invoices: [buildInvoice({ status: 'paid' })] }],
		['more than one open promise', { promises: [buildPromise(), buildPromise({ id: 'x' })] }],
	])('should refuse inconsistent records: %s', (expectedMessage, overrides) => {
		const backup = createBackup(buildRecords({ invoices: [buildInvoice()], ...overrides }), NOW);

		expect(() => parseBackup(backup)).toThrow(expectedMessage);
	});
});

describe('decodeBackupFile', () => {
	it('should refuse bytes that are not UTF-8', () => {
		expect(() => decodeBackupFile(Uint8Array.of(0xff, 0xd8))).toThrow("isn't a Dueward backup");
	});
});

describe('assertBackupSize', () => {
	it('should name the limit', () => {
		expect(() => assertBackupSize(104_857_601)).toThrow('100 MB');
	});
});
