import storedEntries from '@/__tests__/fixtures/format1/minimalStorage.json';
import { FORMAT_1_RECORDS } from '@/__tests__/fixtures/format1Records';
import { launchStore } from '@/__tests__/support/testStore';
import { createFakeServices } from '@/dev/services.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import { selectQueue } from '@/store/appState';
import { recordCollectionsSchema } from '@/types/records';

function launchFromFixture() {
	return launchStore({
		...createFakeServices({ now: '2027-03-15' }),
		storage: createFakeStorage(storedEntries),
	});
}

describe('storage format 1', () => {
	it('should open with every field', async () => {
		expect((await launchFromFixture()).getRecords()).toEqual(FORMAT_1_RECORDS);
	});

	it('should pass the record schema without losing a field', async () => {
		expect(recordCollectionsSchema.parse((await launchFromFixture()).getRecords())).toEqual(
			FORMAT_1_RECORDS,
		);
	});

	it('should give the same queue', async () => {
		expect(selectQueue((await launchFromFixture()).getState())).toMatchObject({
			needsAction: [],
			promised: [{ invoice: { number: 'B-2' }, outstandingMinor: 5000 }],
			upcoming: [{ invoice: { number: 'A-1' }, outstandingMinor: 60_000 }],
		});
	});

	it('should lose nothing in the next save', async () => {
		const { services, actions } = await launchFromFixture();
		await actions.updateSettings({ reminderTime: '08:30' });
		expect((await launchStore(services)).getRecords()).toEqual(FORMAT_1_RECORDS);
	});
});
