import { createFakeStorage } from '@/dev/storage.fake';

describe('createFakeStorage', () => {
	it('should fail to read a value above 2 MB of UTF-8', async () => {
		const storage = createFakeStorage();
		await storage.setItem('a', '€'.repeat(700_000));
		await expect(storage.getItem('a')).rejects.toThrow('2100000 bytes');
	});

	it('should reject a write above the capacity', async () => {
		const storage = createFakeStorage({ a: '123' });
		storage.setCapacityBytes(4);
		await expect(storage.setItem('b', '12')).rejects.toThrow('disk is full');
	});

	it('should apply the selected entries of a rejected multiSet', async () => {
		const storage = createFakeStorage();
		storage.scheduleFault({ callIndex: 0, isEntryApplied: (entryIndex) => entryIndex === 1 });
		await Promise.allSettled([
			storage.multiSet([
				['a', '1'],
				['b', '2'],
			]),
		]);
		expect(storage.getEntries()).toEqual({ b: '2' });
	});

	it('should read back a rejected write that is not on disk', async () => {
		const storage = createFakeStorage({ a: '1' });
		storage.scheduleFault({ callIndex: 0, isEntryApplied: () => true, isCacheOnly: true });
		await Promise.allSettled([storage.setItem('a', '2')]);
		expect([await storage.getItem('a'), storage.getEntries().a]).toEqual(['2', '1']);
	});

	it('should reject every call after a fatal fault', async () => {
		const storage = createFakeStorage();
		storage.scheduleFault({ callIndex: 0, isFatal: true });
		await Promise.allSettled([storage.getAllKeys()]);
		await expect(storage.setItem('a', '1')).rejects.toThrow('killed');
	});
});
