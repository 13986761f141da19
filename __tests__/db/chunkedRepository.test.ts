import fc from 'fast-check';

import {
	buildClient,
	buildContext,
	buildReminderEvent,
	buildInvoice,
	buildPayment,
	buildPromise,
	buildRecords,
} from '@/__tests__/support/builders';
import { buildRecordHistory } from '@/__tests__/support/recordHistory';
import { createChunkedRepository } from '@/db/chunkedRepository';
import type { Repository } from '@/db/repository';
import { createFakeLogger } from '@/dev/logger.fake';
import { createFakeStorage, getUtf8ByteCount } from '@/dev/storage.fake';
import { deleteInvoice } from '@/domain/invoices/invoices';
import { logPayment } from '@/domain/payments/payments';
import { MAX_LENGTH, type RecordCollections } from '@/types/records';

async function createLoadedRepository(initialRecords: RecordCollections) {
	const storage = createFakeStorage();
	await createChunkedRepository(storage, createFakeLogger()).commitRecords(initialRecords);
	const repository = createChunkedRepository(storage, createFakeLogger());
	const records = (await repository.loadRecords()) ?? buildRecords();
	return {
		storage,
		repository,
		records,
		reloadRecords: () => createChunkedRepository(storage, createFakeLogger()).loadRecords(),
	};
}

/** JSON escapes a control character to six bytes, more than any character takes in UTF-8. */
function buildLargestRecords(): RecordCollections {
	const fillText = (field: keyof typeof MAX_LENGTH) => '\u0001'.repeat(MAX_LENGTH[field]);
	const repeatRecord = <Item>(record: Item) => Array.from({ length: 700 }, () => ({ ...record }));
	const note = fillText('shortNote');
	const pause = {
		reason: 'disputed',
		startDate: '2027-03-02',
		earlierDayCount: 0,
		resumeDate: '2027-03-09',
		note,
	} as const;
	const fileValues = {
		sourceId: 1,
		clientName: fillText('name'),
		email: fillText('email'),
		number: fillText('invoiceNumber'),
		reference: fillText('reference'),
		currency: 'USD',
		amountMinor: 1,
		paidMinor: 0,
		creditedMinor: 0,
	};
	return buildRecords({
		clients: repeatRecord(
			buildClient({
				name: fillText('name'),
				greetingName: fillText('name'),
				email: fillText('email'),
				phone: fillText('phone'),
				contactNote: fillText('longNote'),
			}),
		),
		invoices: repeatRecord(
			buildInvoice({
				number: fillText('invoiceNumber'),
				notes: fillText('longNote'),
				reference: fillText('reference'),
				pause,
				importedValues: fileValues,
				declinedValues: fileValues,
			}),
		),
		payments: repeatRecord(buildPayment({ note })),
		promises: repeatRecord(buildPromise({ note })),
		events: repeatRecord(buildReminderEvent({ summary: note })),
	});
}

function buildClients(length: number) {
	const { createId } = buildContext();
	return Array.from({ length }, () => buildClient({ id: createId() }));
}

/** Commits once per splice, and resolves to the clients of the last commit. */
async function commitClientSplices(
	repository: Repository,
	records: RecordCollections,
	splices: readonly { index: number; removedCount: number; addedCount: number }[],
) {
	let { clients } = records;
	for (const { index, removedCount, addedCount } of splices) {
		clients = clients.toSpliced(index, removedCount, ...buildClients(addedCount));
		await repository.commitRecords({ ...records, clients });
	}
	return clients;
}

describe('createChunkedRepository', () => {
	describe('load', () => {
		it('should report a fresh install when only foreign keys exist', async () => {
			expect(
				await createChunkedRepository(
					createFakeStorage({ other: '1' }),
					createFakeLogger(),
				).loadRecords(),
			).toBeUndefined();
		});

		it.each(['dueward:1:manifest', 'dueward:1:invoices:1'])(
			'should report corruption when %s is missing',
			async (key) => {
				const { storage, repository } = await createLoadedRepository(buildRecordHistory(100));
				await storage.multiRemove([key]);
				await expect(repository.loadRecords()).rejects.toMatchObject({
					name: 'LoadError',
					failure: 'corrupt',
				});
			},
		);

		it.each([
			['dueward:revision', '7', 'corrupt'],
			['dueward:1:manifest', '{"formatVersion":1}', 'corrupt'],
			['dueward:1:manifest', 'null', 'corrupt'],
			['dueward:1:invoices:0', '[{"id":', 'corrupt'],
			['dueward:1:invoices:0', '[]', 'corrupt'],
			['dueward:1:manifest', '{"formatVersion":3}', 'newer_format'],
		])('should report %s with value %j as %s', async (key, value, failure) => {
			const { storage, repository } = await createLoadedRepository(buildRecordHistory(1));
			await storage.setItem(key, value);
			await expect(repository.loadRecords()).rejects.toMatchObject({ name: 'LoadError', failure });
		});

		it('should open the newest complete revision when the revision key is missing', async () => {
			const { storage, repository, reloadRecords } = await createLoadedRepository(
				buildRecordHistory(1),
			);
			jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('simulated failure'));
			await repository.commitRecords(buildRecordHistory(2));
			await storage.multiRemove(['dueward:revision']);
			expect((await reloadRecords())?.invoices).toHaveLength(2);
		});

		it('should skip an incomplete revision when the revision key is missing', async () => {
			const { storage, repository, reloadRecords } = await createLoadedRepository(
				buildRecordHistory(1),
			);
			storage.scheduleFault({ callIndex: 1, isEntryApplied: (index) => index > 0, isFatal: true });
			await Promise.allSettled([repository.commitRecords(buildRecordHistory(2))]);
			storage.restartProcess();
			await storage.multiRemove(['dueward:revision']);
			expect((await reloadRecords())?.invoices).toHaveLength(1);
		});

		it.each(['', '0', 'x'])(
			'should open the complete revision when the revision key is %j',
			async (value) => {
				const { storage, records, reloadRecords } = await createLoadedRepository(
					buildRecordHistory(1),
				);
				await storage.setItem('dueward:revision', value);
				expect(await reloadRecords()).toEqual(records);
			},
		);

		it.each([0, 1, 2])('should report a rejection of read %i', async (callIndex) => {
			const { storage, repository } = await createLoadedRepository(buildRecordHistory(1));
			storage.scheduleFault({ callIndex });
			await expect(repository.loadRecords()).rejects.toMatchObject({ failure: 'read_failed' });
		});

		it('should not report a fresh install when the keys cannot be listed', async () => {
			const storage = createFakeStorage();
			storage.scheduleFault({ callIndex: 1 });
			await expect(
				createChunkedRepository(storage, createFakeLogger()).loadRecords(),
			).rejects.toMatchObject({
				failure: 'read_failed',
			});
		});
	});

	describe('commit', () => {
		it('should keep every value under 1 MB with the largest records', async () => {
			const { storage } = await createLoadedRepository(buildLargestRecords());
			expect(Math.max(...Object.values(storage.getEntries()).map(getUtf8ByteCount))).toBeLessThan(
				1_000_000,
			);
		});

		it.each<[string, (records: RecordCollections) => RecordCollections]>([
			[
				'logging a payment',
				(records) =>
					logPayment(
						records,
						{ invoiceId: 'invoice-86', date: '2027-03-02', amountMinor: 1 },
						buildContext(),
					),
			],
			['deleting an old invoice', (records) => deleteInvoice(records, 'invoice-86')],
		])(
			'should write under a tenth of the stored bytes for %s at 2,000 invoices',
			async (_description, updateRecords) => {
				const { storage, repository, records } = await createLoadedRepository(
					buildRecordHistory(2000),
				);
				const initialByteCount = storage.getWrittenByteCount();
				await repository.commitRecords(updateRecords(records));
				expect(storage.getWrittenByteCount() - initialByteCount).toBeLessThan(
					storage.getStoredByteCount() / 10,
				);
			},
		);

		it('should not add a chunk for each appended record', async () => {
			const { storage, repository } = await createLoadedRepository(buildRecords());
			const client = buildClient();
			await repository.commitRecords(buildRecords({ clients: [client] }));
			await repository.commitRecords(
				buildRecords({ clients: [client, buildClient({ id: 'client-2' })] }),
			);
			expect(await storage.getAllKeys()).toEqual([
				'dueward:revision',
				'dueward:3:clients:0',
				'dueward:3:manifest',
			]);
		});

		it('should remove its own obsolete keys only', async () => {
			const { storage, repository } = await createLoadedRepository(buildRecordHistory(100));
			await storage.setItem('other', '1');
			await repository.commitRecords(buildRecords());
			expect(await storage.getAllKeys()).toEqual([
				'dueward:revision',
				'other',
				'dueward:2:manifest',
			]);
		});

		it('should rewrite a lost chunk after a failed load', async () => {
			const { storage, repository, records, reloadRecords } = await createLoadedRepository(
				buildRecordHistory(1),
			);
			await storage.multiRemove(['dueward:1:invoices:0']);
			await Promise.allSettled([repository.loadRecords()]);
			await repository.commitRecords(records);
			expect(await reloadRecords()).toEqual(records);
		});

		it('should preserve the record order through any insertions and removals', async () => {
			const countArbitrary = fc.oneof(fc.nat(2), fc.nat(120));
			const spliceArbitrary = fc.record({
				index: fc.nat(200),
				removedCount: countArbitrary,
				addedCount: countArbitrary,
			});

			const property = fc.asyncProperty(fc.array(spliceArbitrary), async (splices) => {
				const { repository, records, reloadRecords } = await createLoadedRepository(
					buildRecords({ clients: buildClients(160) }),
				);
				const clients = await commitClientSplices(repository, records, splices);
				expect((await reloadRecords())?.clients).toEqual(clients);
			});
			await fc.assert(property, { seed: 1, numRuns: 50 });
		});
	});
});
