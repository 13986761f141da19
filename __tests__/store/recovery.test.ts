import fc from 'fast-check';

import format1Entries from '@/__tests__/fixtures/format1/storage.json';
import { createBackupText } from '@/__tests__/support/backupFile';
import { buildWriteOff } from '@/__tests__/support/builders';
import { buildRecordHistory } from '@/__tests__/support/recordHistory';
import { createTestStore, launchStore } from '@/__tests__/support/testStore';
import { ignoreProgress } from '@/dev/recordInput';
import { createFakeServices } from '@/dev/services.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import { summarizeRecovery } from '@/domain/recovery/recoverySummary';
import { selectQueue } from '@/store/appState';
import { CHILD_COLLECTION_NAMES, COLLECTION_NAMES } from '@/types/records';

type Entries = Record<string, string>;

/** Returns the corrupt value, or undefined to remove the key. */
type CorruptValue = (value: string) => string | undefined;

const INVOICE_COUNT = 16;
/** Each collection of the fixture fits in one chunk, so a name identifies one key. */
const KEY_NAMES = ['revision', 'manifest', ...COLLECTION_NAMES];

const removeValue: CorruptValue = () => undefined;
const removeLastByte: CorruptValue = (value) => value.slice(0, -1);

/** The number is how many invoices stay readable when their own chunk is corrupt. */
const CORRUPTIONS: [string, CorruptValue, number][] = [
	['removed', removeValue, 0],
	['emptied', () => '', 0],
	['replaced by other JSON', () => '[null]', 0],
	['too large to read', () => 'x'.repeat(2_200_000), 0],
	['without its last byte', removeLastByte, 16],
	['without its first byte', (value) => value.slice(1), 16],
	['without its last 20 bytes', (value) => value.slice(0, -20), 15],
	['without its first comma', (value) => value.replace(',', ''), 15],
	['with a changed first digit', (value) => value.replace(/\d/, '7'), 16],
	['with a changed first field name', (value) => value.replace('{"', '{"x'), 16],
	['with a changed reference', (value) => value.replace(/(Id|key)":"/, '$&x'), 16],
	['with a changed date', (value) => value.replace(/"202(\d)-/, '"2x2$1-'), 16],
];

function launchOnEntries(entries: Entries) {
	return launchStore({
		...createFakeServices({ now: '2027-03-15', isPro: true }),
		storage: createFakeStorage(entries),
		createId: () => crypto.randomUUID(),
	});
}

async function createFormat2Entries(): Promise<Entries> {
	const { actions, services, getRecords } = await launchOnEntries(format1Entries);
	const writeOffs = [buildWriteOff({ invoiceId: 'paused-twice', amountMinor: 1 })];
	await actions.restoreRecords({ ...getRecords(), writeOffs });
	return services.storage.getEntries();
}

function corruptEntry(entries: Entries, keyName: string, corruptValue: CorruptValue): Entries {
	const key = Object.keys(entries).find((candidate) => candidate.includes(`:${keyName}`));
	if (!key) throw new Error(`no key contains keyName ${keyName}`);

	const { [key]: value = '', ...otherEntries } = entries;
	const corruptedValue = corruptValue(value);
	return corruptedValue === undefined ? otherEntries : { ...otherEntries, [key]: corruptedValue };
}

async function inspectEntries(entries: Entries) {
	return (await launchOnEntries(entries)).actions.inspectStorage(ignoreProgress);
}

/** Recovers and relaunches. Rejects unless the app then loads, builds its queue and backs up. */
async function recoverEntries(entries: Entries) {
	const { actions, services } = await launchOnEntries(entries);
	await actions.restoreRecords((await actions.inspectStorage(ignoreProgress)).records);

	const state = (await launchStore(services)).getState();
	if (state.loadStatus !== 'ready') throw new Error(`loadStatus is ${state.loadStatus}`);
	selectQueue(state);
	await createBackupText(state.records);
	return state.records;
}

describe.each([
	[1, () => Promise.resolve(format1Entries), KEY_NAMES.filter((name) => name !== 'writeOffs')],
	[2, createFormat2Entries, KEY_NAMES],
])('recovery of format %i', (_formatVersion, createEntries, keyNames) => {
	let entries: Entries;

	beforeAll(async () => {
		entries = await createEntries();
	});

	it('should cover every stored key', () => {
		expect(Object.keys(entries)).toHaveLength(keyNames.length);
	});

	describe.each(CORRUPTIONS)('a value %s', (_description, corruptValue, readableInvoiceCount) => {
		it.each(keyNames.filter((name) => name !== 'invoices'))(
			'should keep every invoice when it is the %s',
			async (keyName) => {
				const records = await recoverEntries(corruptEntry(entries, keyName, corruptValue));
				expect(records.invoices).toHaveLength(INVOICE_COUNT);
			},
		);

		it('should keep the readable invoices when it is their chunk', async () => {
			const records = await recoverEntries(corruptEntry(entries, 'invoices', corruptValue));
			expect(records.invoices).toHaveLength(readableInvoiceCount);
		});
	});

	it('should lose at most one invoice to any changed character', async () => {
		const property = fc.asyncProperty(
			fc.constantFrom(...keyNames),
			fc.noBias(fc.nat()),
			fc.constantFrom(...'09x"{}[],:\\-'),
			async (keyName, offset, character) => {
				const corruptEntries = corruptEntry(entries, keyName, (value) => {
					const index = offset % value.length;
					return value.slice(0, index) + character + value.slice(index + 1);
				});
				const { invoices } = await recoverEntries(corruptEntries);
				expect(invoices.length).toBeGreaterThanOrEqual(INVOICE_COUNT - 1);
			},
		);
		await fc.assert(property, {
			seed: 1,
			numRuns: Number(process.env.CORRUPTION_RUN_COUNT ?? 100),
		});
	});

	it.each([
		['manifest', removeLastByte],
		['events', removeLastByte],
		['revision', removeValue],
	])(
		'should lose nothing when the %s is corrupt but every record is intact',
		async (keyName, corruptValue) => {
			expect(await recoverEntries(corruptEntry(entries, keyName, corruptValue))).toEqual(
				await recoverEntries(entries),
			);
		},
	);

	it.each(['invoices', ...CHILD_COLLECTION_NAMES] as const)(
		'should keep the %s whole without the manifest',
		async (name) => {
			const records = await recoverEntries(corruptEntry(entries, 'manifest', removeValue));
			expect(records[name]).toEqual((await recoverEntries(entries))[name]);
		},
	);

	it.each([
		['payments', true],
		['invoices', true],
		['events', false],
		['clients', false],
	])('should set canAffectBalances for lost %s to %s', async (keyName, canAffectBalances) => {
		const inspection = await inspectEntries(corruptEntry(entries, keyName, removeValue));
		expect(summarizeRecovery(inspection)).toMatchObject({ canAffectBalances });
	});

	it('should set canAffectBalances for payments that were lost with the manifest', async () => {
		const entriesWithoutManifest = corruptEntry(entries, 'manifest', removeValue);
		const inspection = await inspectEntries(
			corruptEntry(entriesWithoutManifest, 'payments', removeValue),
		);
		expect(summarizeRecovery(inspection)).toMatchObject({ canAffectBalances: true });
	});

	it('should write nothing before the user chooses', async () => {
		const corruptEntries = corruptEntry(entries, 'events', removeLastByte);
		const { actions, services } = await launchOnEntries(corruptEntries);
		await actions.refreshApp();
		await actions.inspectStorage(ignoreProgress);
		expect(services.storage.getEntries()).toEqual(corruptEntries);
	});
});

describe('a corrupt record that only a refresh reads', () => {
	it('should lead to the error screen', async () => {
		const entries = corruptEntry(await createFormat2Entries(), 'promises', (value) =>
			value.replace(/"promisedDate":"(?=[^}]*"state":"open")/g, '$&x'),
		);
		const { actions, getState } = await launchOnEntries(entries);
		expect(getState().loadStatus).toBe('ready');

		await actions.refreshApp();

		expect(getState().loadStatus).toBe('unexpected');
	});
});

describe('recovery of several chunks', () => {
	it('should keep the invoices of the other chunks', async () => {
		const { services } = await createTestStore(buildRecordHistory(150));
		await services.storage.multiRemove(['dueward:1:invoices:1']);

		expect(
			summarizeRecovery(await inspectEntries(services.storage.getEntries())).problemGroups,
		).toEqual([
			{ recordType: 'invoices', repair: 'dropped', recordCount: 64 },
			{ recordType: 'payments', repair: 'dropped', recordCount: 64 },
			{ recordType: 'events', repair: 'dropped', recordCount: 192 },
		]);
	});

	it('should count a lost client once', async () => {
		const { services } = await createTestStore(buildRecordHistory(150));
		await services.storage.multiRemove(['dueward:1:clients:0']);

		expect(
			summarizeRecovery(await inspectEntries(services.storage.getEntries())).problemGroups,
		).toEqual([{ recordType: 'clients', repair: 'replaced', recordCount: 1 }]);
	});

	it('should keep the record order of several revisions without a manifest', async () => {
		const { services, actions, getRecords } = await createTestStore(buildRecordHistory(150));
		await actions.archiveInvoice('invoice-1');

		const { records } = await inspectEntries(
			corruptEntry(services.storage.getEntries(), 'manifest', removeValue),
		);

		expect(records.invoices).toEqual(getRecords().invoices);
	});
});
