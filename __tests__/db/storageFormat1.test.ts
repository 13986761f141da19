import backup from '@/__tests__/fixtures/format1/backup.json';
import minimalEntries from '@/__tests__/fixtures/format1/minimalStorage.json';
import releasedQueue from '@/__tests__/fixtures/format1/queue.json';
import storedEntries from '@/__tests__/fixtures/format1/storage.json';
import { MIGRATED_RECORDS } from '@/__tests__/fixtures/migratedRecords';
import { parseBackupText } from '@/__tests__/support/backupFile';
import { COMMIT_FAULTS } from '@/__tests__/support/storageFaults';
import { launchStore } from '@/__tests__/support/testStore';
import { createFakeServices } from '@/dev/services.fake';
import { createFakeStorage, type FakeStorage } from '@/dev/storage.fake';
import type { QueueSection } from '@/domain/followUp/queue';
import { selectQueue } from '@/store/appState';
import { recordCollectionsSchema } from '@/types/records';

/** A load reads the revision, the manifest and the chunks, and lists the keys. */
const LOAD_CALL_COUNT = 4;
const MIGRATION_FAULTS = [
	...COMMIT_FAULTS.filter(({ callIndex }) => callIndex < LOAD_CALL_COUNT).map((fault) => ({
		...fault,
		phase: 'load',
	})),
	...COMMIT_FAULTS.map((fault) => ({
		...fault,
		phase: 'commit',
		callIndex: LOAD_CALL_COUNT + fault.callIndex,
	})),
];

/** The queue items that differ from the released app's, by rules that it did not have. */
const REPLANNED_ITEMS = [
	{ number: 'ALL-STEPS', action: 'decide', nextFollowUpDate: '2027-02-20' },
	{ number: 'PART-KEPT', action: 'send_reminder', nextFollowUpDate: '2027-02-15' },
	{ number: 'PART-UNCONFIRMED', action: 'send_reminder', nextFollowUpDate: '2027-02-15' },
];

function isUnchanged(item: { number: string }) {
	return REPLANNED_ITEMS.every(({ number }) => number !== item.number);
}

function createServices(entries: Record<string, string> = storedEntries) {
	let idCount = 0;
	return {
		...createFakeServices({ now: '2027-03-15', isPro: true }),
		storage: createFakeStorage(entries),
		// The fixture already holds the ids of the default fake.
		createId: () => `migrated-${(idCount += 1)}`,
	};
}

async function loadSectionItems(section: QueueSection) {
	const items = selectQueue((await launchStore(createServices())).getState())[section];
	return items.map(({ invoice, outstandingMinor, action }) => ({
		...invoice,
		...action,
		outstandingMinor,
		action: action.kind,
	}));
}

function readManifest(storage: FakeStorage): unknown {
	const entries = storage.getEntries();
	return JSON.parse(entries[`dueward:${entries['dueward:revision']}:manifest`] ?? '');
}

describe('storage in format 1', () => {
	it('should open with every field', async () => {
		expect((await launchStore(createServices(minimalEntries))).getRecords()).toEqual(
			MIGRATED_RECORDS,
		);
	});

	it('should pass the record schema without losing a field', async () => {
		const records = (await launchStore(createServices())).getRecords();
		expect(recordCollectionsSchema.parse(records)).toEqual(records);
	});

	it('should give the same records as its backup', async () => {
		const restoredStore = await launchStore(createServices({}));
		await restoredStore.actions.restoreRecords(
			(await parseBackupText(JSON.stringify(backup))).records,
		);

		expect((await launchStore(createServices())).getRecords()).toEqual(restoredStore.getRecords());
	});

	it.each(['needsAction', 'promised', 'upcoming'] as const)(
		'should give the released queue section %s',
		async (section) => {
			expect((await loadSectionItems(section)).filter(isUnchanged)).toMatchObject(
				releasedQueue[section].filter(isUnchanged),
			);
		},
	);

	it.each(REPLANNED_ITEMS)('should give $number the action $action', async (expectedItem) => {
		expect(await loadSectionItems('needsAction')).toContainEqual(
			expect.objectContaining(expectedItem),
		);
	});

	it('should be stored in format 2 after a launch', async () => {
		const { services } = await launchStore(createServices());
		expect(readManifest(services.storage)).toMatchObject({ formatVersion: 2 });
	});

	it('should not be written again at the second launch', async () => {
		const { services } = await launchStore(createServices());
		const migratedEntries = services.storage.getEntries();

		await launchStore(services);

		expect(services.storage.getEntries()).toEqual(migratedEntries);
	});

	describe('when storage is full', () => {
		function launchOnFullStorage() {
			const services = createServices();
			services.storage.setCapacityBytes(services.storage.getStoredByteCount());
			return launchStore(services);
		}

		it('should still open', async () => {
			expect((await launchOnFullStorage()).getRecords().invoices).toHaveLength(16);
		});

		it('should remain intact', async () => {
			expect((await launchOnFullStorage()).services.storage.getEntries()).toEqual(storedEntries);
		});
	});

	it.each(MIGRATION_FAULTS)('should open whole after $phase $description', async (fault) => {
		const expectedRecords = (await launchStore(createServices())).getRecords();
		const services = createServices();
		services.storage.scheduleFault(fault);

		await launchStore(services);
		const relaunchedStore = await launchStore(createServices(services.storage.getEntries()));

		expect(relaunchedStore.getRecords()).toEqual(expectedRecords);
	});
});
