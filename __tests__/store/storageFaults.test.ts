import { partition } from 'es-toolkit/array';

import { FOLLOW_UP_RUNNERS } from '@/__tests__/store/actionRunners/followUpRunners';
import { INVOICE_RUNNERS } from '@/__tests__/store/actionRunners/invoiceRunners';
import { PAYMENT_RUNNERS } from '@/__tests__/store/actionRunners/paymentRunners';
import type { RunAction } from '@/__tests__/store/actionRunners/runAction';
import { SETTINGS_RUNNERS } from '@/__tests__/store/actionRunners/settingsRunners';
import { STORAGE_RUNNERS } from '@/__tests__/store/actionRunners/storageRunners';
import {
	buildClient,
	buildReminderEvent,
	buildEventBase,
	buildPause,
	buildPayment,
	buildPromise,
	buildWriteOff,
} from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import { COMMIT_FAULTS, MAX_COMMIT_CALL_COUNT } from '@/__tests__/support/storageFaults';
import { createTestStore, launchStore } from '@/__tests__/support/testStore';
import type { StorageFault } from '@/dev/storage.fake';
import type { RecordActions } from '@/store/recordActions';

/** Whether records equal those before the action or those after it has run without a fault. */
type RecordVersion = 'before' | 'after' | 'neither';

interface FaultOutcome {
	fault: StorageFault;
	status: 'fulfilled' | 'rejected';
	/** The store's state once the action has settled. */
	publishedVersion: RecordVersion;
	/** The records that the next launch loads. */
	storedVersion: RecordVersion;
	isNextChangeStored: boolean;
}

const invoiceId = 'invoice-1';

/** A new store action fails the type check until it is listed here. */
const ACTION_RUNNERS: Record<keyof RecordActions, RunAction> = {
	...INVOICE_RUNNERS,
	...PAYMENT_RUNNERS,
	...FOLLOW_UP_RUNNERS,
	...SETTINGS_RUNNERS,
	...STORAGE_RUNNERS,
};

/** Returns a store in which every action of `ACTION_RUNNERS` is valid. */
async function createPopulatedStore() {
	const store = await createTestStore({
		clients: [buildClient(), buildClient({ id: 'client-2', name: 'Birch' })],
		invoices: buildInvoices(
			{ sequenceStep: 1 },
			{},
			{ status: 'archived' },
			{ pause: buildPause({ resumeDate: '2027-03-09' }) },
		),
		payments: [buildPayment({ date: '2027-03-02', amountMinor: 40_000 })],
		promises: [buildPromise({ amountMinor: 40_000 })],
		writeOffs: [buildWriteOff({ invoiceId: 'invoice-2' })],
		events: [
			buildReminderEvent({ step: 1 }),
			{ ...buildEventBase(), id: 'note-1', kind: 'note', summary: 'Called' },
		],
	});
	const lastChange = await store.actions.savePromise({
		invoiceId,
		promisedDate: '2027-03-12',
		amountMinor: 40_000,
	});
	return { ...store, lastChange };
}

/** Returns the JSON of the records before and after the action, mapped to those two labels. */
async function getVersionsByJson(runAction: RunAction): Promise<Map<string, RecordVersion>> {
	const { actions, lastChange, getRecords } = await createPopulatedStore();
	await runAction(actions, lastChange);
	return new Map([
		[JSON.stringify(lastChange.after), 'before'],
		[JSON.stringify(getRecords()), 'after'],
	]);
}

/** Runs the action under `fault`, relaunches, commits another change and relaunches again. */
async function runWithFault(
	runAction: RunAction,
	fault: StorageFault,
	versionsByJson: Map<string, RecordVersion>,
): Promise<FaultOutcome> {
	const { services, actions, lastChange, getRecords } = await createPopulatedStore();
	services.storage.scheduleFault(fault);
	const [{ status }] = await Promise.allSettled([runAction(actions, lastChange)]);

	services.storage.restartProcess();
	const relaunchedStore = await launchStore(services);
	const storedRecords = relaunchedStore.getRecords();
	const nextChange = await relaunchedStore.actions.updateSettings({ reminderTime: '06:15' });
	const finalRecords = (await launchStore(services)).getRecords();
	return {
		fault,
		status,
		publishedVersion: versionsByJson.get(JSON.stringify(getRecords())) ?? 'neither',
		storedVersion: versionsByJson.get(JSON.stringify(storedRecords)) ?? 'neither',
		isNextChangeStored: JSON.stringify(finalRecords) === JSON.stringify(nextChange.after),
	};
}

/** Returns the number of bytes that the action writes in a store whose load has failed. */
async function countBytesWrittenAfterFailedRead(runAction: RunAction): Promise<number> {
	const { services, lastChange } = await createPopulatedStore();
	const initialByteCount = services.storage.getWrittenByteCount();
	services.storage.failNextRead();
	const { actions } = await launchStore(services);
	await Promise.allSettled([runAction(actions, lastChange)]);
	return services.storage.getWrittenByteCount() - initialByteCount;
}

describe('store actions under storage faults', () => {
	describe.each(Object.entries(ACTION_RUNNERS))('%s', (_actionName, runAction) => {
		it('should change the records without a fault', async () => {
			const { actions, lastChange, getRecords } = await createPopulatedStore();
			await runAction(actions, lastChange);
			expect(getRecords()).not.toEqual(lastChange.after);
		});

		it('should make no more storage calls than the faults cover', async () => {
			const { services, actions, lastChange } = await createPopulatedStore();
			const initialCallCount = services.storage.getCallCount();
			await runAction(actions, lastChange);
			expect(services.storage.getCallCount() - initialCallCount).toBeLessThanOrEqual(
				MAX_COMMIT_CALL_COUNT,
			);
		});

		it('should store the published records when it overlaps another action', async () => {
			const { services, actions, lastChange, getRecords } = await createPopulatedStore();
			await Promise.all([
				runAction(actions, lastChange),
				actions.saveClient({ id: 'client-9', name: 'Oak' }),
			]);
			expect((await launchStore(services)).getRecords()).toEqual(getRecords());
		});

		describe('under a fault at any storage call', () => {
			let outcomes: FaultOutcome[];
			let fulfilled: FaultOutcome[];
			let rejected: FaultOutcome[];

			beforeAll(async () => {
				const versionsByJson = await getVersionsByJson(runAction);
				outcomes = await Promise.all(
					COMMIT_FAULTS.map((fault) => runWithFault(runAction, fault, versionsByJson)),
				);
				[fulfilled, rejected] = partition(outcomes, ({ status }) => status === 'fulfilled');
			});

			it('should reject under only some of the faults', () => {
				expect(rejected).not.toEqual([]);
				expect(fulfilled).not.toEqual([]);
			});

			it('should publish the new records when it fulfills', () => {
				expect(fulfilled.filter(({ publishedVersion }) => publishedVersion !== 'after')).toEqual(
					[],
				);
			});

			it('should store the new records when it fulfills', () => {
				expect(fulfilled.filter(({ storedVersion }) => storedVersion !== 'after')).toEqual([]);
			});

			it('should publish no change when it rejects', () => {
				expect(rejected.filter(({ publishedVersion }) => publishedVersion !== 'before')).toEqual(
					[],
				);
			});

			it('should store no partial change when it rejects', () => {
				expect(rejected.filter(({ storedVersion }) => storedVersion === 'neither')).toEqual([]);
			});

			it('should store the next change after a relaunch', () => {
				expect(outcomes.filter(({ isNextChangeStored }) => !isNextChangeStored)).toEqual([]);
			});
		});
	});

	const { restoreRecords, eraseRecords, ...editRunners } = ACTION_RUNNERS;

	describe('after a full disk', () => {
		it.each(Object.entries({ ...editRunners, restoreRecords }))(
			'should store the published records when %s is retried',
			async (_name, runAction) => {
				const { services, actions, lastChange, getRecords } = await createPopulatedStore();
				services.storage.setCapacityBytes(services.storage.getStoredByteCount() + 100);
				await expect(runAction(actions, lastChange)).rejects.toMatchObject({ isStorageFull: true });
				services.storage.setCapacityBytes(Infinity);
				await runAction(actions, lastChange);
				expect((await launchStore(services)).getRecords()).toEqual(getRecords());
			},
		);
	});

	describe('after a failed read', () => {
		it.each(Object.entries({ restoreRecords, eraseRecords }))(
			'should write in %s',
			async (_name, runAction) => {
				expect(await countBytesWrittenAfterFailedRead(runAction)).toBeGreaterThan(0);
			},
		);

		it.each(Object.entries(editRunners))('should not write in %s', async (_name, runAction) => {
			expect(await countBytesWrittenAfterFailedRead(runAction)).toBe(0);
		});
	});
});
