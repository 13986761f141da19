import backup from '@/__tests__/fixtures/format1/backup.json';
import { ignoreProgress } from '@/dev/recordInput';
import { migrateRecords } from '@/domain/records/migrations/migrations';
import { recordCollectionsSchema } from '@/types/records';

async function migrateCollections(collections: object) {
	const format1Records = { ...backup.records, ...collections };
	return recordCollectionsSchema.parse(
		await migrateRecords(format1Records, 1, { onProgress: ignoreProgress }),
	);
}

describe('migrateToFormat2 after an import', () => {
	it('should mark the invoices that were added together', async () => {
		const times = [
			'2027-01-04T09:00:00.000Z',
			'2027-01-04T09:00:00.000Z',
			'2027-01-05T09:00:00.000Z',
		];

		const { invoices } = await migrateCollections({
			invoices: times.map((createdAt) => ({ ...backup.records.invoices[0], createdAt })),
		});

		expect(invoices.map(({ isLegacyImport }) => isLegacyImport)).toEqual([true, true, undefined]);
	});

	it("should mark the payments that have the import's note", async () => {
		const { payments } = await migrateCollections({
			payments: ['Imported', 'Cash'].map((note) => ({ ...backup.records.payments[0], note })),
		});

		expect(payments.map(({ isImported }) => isImported)).toEqual([true, undefined]);
	});
});
