import { buildRecordHistory } from '@/__tests__/support/recordHistory';
import { COMMIT_FAULTS } from '@/__tests__/support/storageFaults';
import { createChunkedRepository } from '@/db/chunkedRepository';
import { LoadError, SaveError } from '@/db/repository';
import { createFakeLogger } from '@/dev/logger.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import type { RecordCollections } from '@/types/records';

const FIRST_RECORDS = buildRecordHistory(1);
const SECOND_RECORDS = buildRecordHistory(2);
const THIRD_RECORDS = buildRecordHistory(3);

/** The storage calls of a commit that finds no obsolete keys. */
const CALL_INDEX = { writeChunks: 1, switchRevision: 2, cleanUp: 3, rollBack: 3 };

async function createDevice(records?: RecordCollections) {
	const storage = createFakeStorage();
	if (records) await createChunkedRepository(storage, createFakeLogger()).commitRecords(records);
	let repository = createChunkedRepository(storage, createFakeLogger());
	await repository.loadRecords();

	/** Resolves to false when the commit rejects with a `SaveError`. */
	async function tryCommit(nextRecords: RecordCollections): Promise<boolean> {
		try {
			await repository.commitRecords(nextRecords);
			return true;
		} catch (error) {
			if (error instanceof SaveError) return false;
			throw error;
		}
	}

	function relaunchApp() {
		storage.restartProcess();
		repository = createChunkedRepository(storage, createFakeLogger());
		return repository.loadRecords();
	}

	return {
		storage,
		tryCommit,
		relaunchApp,
		async failLoad() {
			storage.failNextRead();
			await expect(repository.loadRecords()).rejects.toThrow(LoadError);
		},
		/** Returns what the commit reported and what the next launch loads. */
		async commitAndReloadRecords(nextRecords: RecordCollections) {
			const isCommitted = await tryCommit(nextRecords);
			return { isCommitted, loadedRecords: await relaunchApp() };
		},
	};
}

describe('createChunkedRepository under faults', () => {
	// A rejected commit can take effect: the process may be killed right after the revision switch.
	describe.each(COMMIT_FAULTS)('$description', (fault) => {
		it('should load after the first commit', async () => {
			const device = await createDevice();
			device.storage.scheduleFault(fault);
			expect([
				{ isCommitted: true, loadedRecords: FIRST_RECORDS },
				{ isCommitted: false, loadedRecords: FIRST_RECORDS },
				{ isCommitted: false, loadedRecords: undefined },
			]).toContainEqual(await device.commitAndReloadRecords(FIRST_RECORDS));
		});

		it('should keep unread data until its replacement is complete', async () => {
			const device = await createDevice(FIRST_RECORDS);
			await device.failLoad();
			device.storage.scheduleFault(fault);
			expect([
				{ isCommitted: true, loadedRecords: SECOND_RECORDS },
				{ isCommitted: false, loadedRecords: SECOND_RECORDS },
				{ isCommitted: false, loadedRecords: FIRST_RECORDS },
			]).toContainEqual(await device.commitAndReloadRecords(SECOND_RECORDS));
		});

		it.each([
			['the disk', false],
			['the memory cache', true],
		])(
			'should load after a retry when a rejected revision switch reached %s',
			async (_target, isCacheOnly) => {
				const device = await createDevice(FIRST_RECORDS);
				device.storage.scheduleFault({
					callIndex: CALL_INDEX.switchRevision,
					isEntryApplied: () => true,
					isCacheOnly,
				});
				device.storage.scheduleFault({ callIndex: CALL_INDEX.rollBack });
				expect(await device.tryCommit(SECOND_RECORDS)).toBe(false);
				device.storage.scheduleFault(fault);
				expect([
					{ isCommitted: true, loadedRecords: THIRD_RECORDS },
					{ isCommitted: false, loadedRecords: THIRD_RECORDS },
					{ isCommitted: false, loadedRecords: SECOND_RECORDS },
					{ isCommitted: false, loadedRecords: FIRST_RECORDS },
				]).toContainEqual(await device.commitAndReloadRecords(THIRD_RECORDS));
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
				expect(await device.commitAndReloadRecords(SECOND_RECORDS)).toEqual({
					isCommitted: false,
					loadedRecords: FIRST_RECORDS,
				});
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
			expect(await device.commitAndReloadRecords(SECOND_RECORDS)).toEqual({
				isCommitted: false,
				loadedRecords: FIRST_RECORDS,
			});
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
			expect(await device.tryCommit(SECOND_RECORDS)).toBe(true);
			expect(await device.storage.getAllKeys()).toContain('dueward:1:invoices:0');

			expect(await device.tryCommit(THIRD_RECORDS)).toBe(true);

			expect(await device.storage.getAllKeys()).not.toContain('dueward:1:invoices:0');
		});
	});

	describe('a full disk', () => {
		it('should reclaim the space of a commit that exceeded the capacity', async () => {
			const device = await createDevice(FIRST_RECORDS);
			const initialEntries = device.storage.getEntries();
			device.storage.setCapacityBytes(50_000);
			expect(await device.tryCommit(buildRecordHistory(200))).toBe(false);
			expect(device.storage.getEntries()).toEqual(initialEntries);
		});

		it('should accept a commit when an interrupted one filled it', async () => {
			const device = await createDevice(FIRST_RECORDS);
			device.storage.scheduleFault({ callIndex: CALL_INDEX.switchRevision, isFatal: true });
			expect(await device.tryCommit(buildRecordHistory(200))).toBe(false);
			device.storage.setCapacityBytes(device.storage.getStoredByteCount());
			await device.relaunchApp();
			expect(await device.tryCommit(SECOND_RECORDS)).toBe(true);
		});
	});
});
