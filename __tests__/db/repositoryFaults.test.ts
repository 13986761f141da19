import { buildRecordHistory } from '@/__tests__/support/recordHistory';
import { COMMIT_FAULTS } from '@/__tests__/support/storageFaults';
import { createChunkedRepository } from '@/db/chunkedRepository';
import { createFakeLogger } from '@/dev/logger.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import type { RecordCollections } from '@/types/records';

const FIRST_RECORDS = buildRecordHistory(1);
const SECOND_RECORDS = buildRecordHistory(2);
const THIRD_RECORDS = buildRecordHistory(3);

/** The storage calls of a commit that finds no leftover keys. */
const CALL_INDEX = { writeChunks: 1, switchRevision: 2, cleanUp: 3, rollBack: 3 };

async function createDevice(records?: RecordCollections) {
	const storage = createFakeStorage();
	if (records) await createChunkedRepository(storage, createFakeLogger()).commitRecords(records);
	let repository = createChunkedRepository(storage, createFakeLogger());
	await repository.loadRecords();
	return {
		storage,
		/** Resolves to false when the commit rejects. */
		tryCommit: (nextRecords: RecordCollections) =>
			repository.commitRecords(nextRecords).then(
				() => true,
				() => false,
			),
		async failLoad() {
			storage.failNextRead();
			await Promise.allSettled([repository.loadRecords()]);
		},
		relaunchApp() {
			storage.restartProcess();
			repository = createChunkedRepository(storage, createFakeLogger());
			return repository.loadRecords();
		},
	};
}

describe('createChunkedRepository under faults', () => {
	describe.each(COMMIT_FAULTS)('$description', (fault) => {
		it('should open after the very first commit', async () => {
			const device = await createDevice();
			device.storage.scheduleFault(fault);
			await device.tryCommit(FIRST_RECORDS);
			expect([undefined, FIRST_RECORDS]).toContainEqual(await device.relaunchApp());
		});

		it('should keep unread data until its replacement is complete', async () => {
			const device = await createDevice(FIRST_RECORDS);
			await device.failLoad();
			device.storage.scheduleFault(fault);
			await device.tryCommit(SECOND_RECORDS);
			expect([FIRST_RECORDS, SECOND_RECORDS]).toContainEqual(await device.relaunchApp());
		});

		it.each([
			['the disk', false],
			['the memory cache', true],
		])(
			'should open after a retry when a rejected revision switch reached %s',
			async (_target, isCacheOnly) => {
				const device = await createDevice(FIRST_RECORDS);
				device.storage.scheduleFault({
					callIndex: CALL_INDEX.switchRevision,
					isEntryApplied: () => true,
					isCacheOnly,
				});
				device.storage.scheduleFault({ callIndex: CALL_INDEX.rollBack });
				await device.tryCommit(SECOND_RECORDS);
				device.storage.scheduleFault(fault);
				await device.tryCommit(THIRD_RECORDS);
				expect([FIRST_RECORDS, SECOND_RECORDS, THIRD_RECORDS]).toContainEqual(
					await device.relaunchApp(),
				);
			},
		);
	});

	describe('a partial multiSet of five entries', () => {
		it.each([...Array(2 ** 5).keys()])(
			'should leave the previous records with bit mask %i applied',
			async (bitMask) => {
				const device = await createDevice(FIRST_RECORDS);
				device.storage.scheduleFault({
					callIndex: CALL_INDEX.writeChunks,
					isEntryApplied: (entryIndex) => (bitMask & (1 << entryIndex)) !== 0,
					isFatal: true,
				});
				await device.tryCommit(SECOND_RECORDS);
				expect(await device.relaunchApp()).toEqual(FIRST_RECORDS);
			},
		);
	});

	describe('a rejected revision switch that took effect', () => {
		it('should be rolled back', async () => {
			const device = await createDevice(FIRST_RECORDS);
			device.storage.scheduleFault({
				callIndex: CALL_INDEX.switchRevision,
				isEntryApplied: () => true,
			});
			await device.tryCommit(SECOND_RECORDS);
			expect(await device.relaunchApp()).toEqual(FIRST_RECORDS);
		});
	});

	describe('a failed cleanup', () => {
		it('should not fail the commit', async () => {
			const device = await createDevice(FIRST_RECORDS);
			device.storage.scheduleFault({ callIndex: CALL_INDEX.cleanUp });
			expect(await device.tryCommit(SECOND_RECORDS)).toBe(true);
		});

		it('should be completed by the next commit', async () => {
			const device = await createDevice(FIRST_RECORDS);
			device.storage.scheduleFault({ callIndex: CALL_INDEX.cleanUp });
			await device.tryCommit(SECOND_RECORDS);
			await device.tryCommit(THIRD_RECORDS);
			expect(await device.storage.getAllKeys()).not.toContain('dueward:1:invoices:0');
		});
	});

	describe('a full disk', () => {
		it('should get back the space of a commit that did not fit', async () => {
			const device = await createDevice(FIRST_RECORDS);
			const initialEntries = device.storage.getEntries();
			device.storage.setCapacityBytes(50_000);
			await device.tryCommit(buildRecordHistory(200));
			expect(device.storage.getEntries()).toEqual(initialEntries);
		});

		it('should accept a commit when an interrupted one filled it', async () => {
			const device = await createDevice(FIRST_RECORDS);
			device.storage.scheduleFault({ callIndex: CALL_INDEX.switchRevision, isFatal: true });
			await device.tryCommit(buildRecordHistory(200));
			device.storage.setCapacityBytes(device.storage.getStoredByteCount());
			await device.relaunchApp();
			expect(await device.tryCommit(SECOND_RECORDS)).toBe(true);
		});
	});
});
