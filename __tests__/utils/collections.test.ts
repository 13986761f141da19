import { findLatest, groupByKey, replaceItems } from '@/utils/collections';

describe('collections', () => {
	it('should group items in their original order', () => {
		expect([...groupByKey(['bb', 'a', 'cc'], (text) => text.length)]).toEqual([
			[2, ['bb', 'cc']],
			[1, ['a']],
		]);
	});

	it('should find the last of the latest items', () => {
		expect(findLatest(['2a', '2b', '1c'], (text) => text.charAt(0))).toBe('2b');
	});

	describe('replaceItems', () => {
		const items = [
			{ id: 'a', value: 1 },
			{ id: 'b', value: 2 },
		];

		it('should put a replacement at the index of its id', () => {
			expect(replaceItems(items, ({ id }) => id === 'a', [{ id: 'a', value: 9 }])).toEqual([
				{ id: 'a', value: 9 },
				items[1],
			]);
		});

		it('should append a replacement with a new id', () => {
			expect(replaceItems(items, ({ id }) => id === 'a', [{ id: 'c', value: 3 }])).toEqual([
				items[1],
				{ id: 'c', value: 3 },
			]);
		});

		it('should return the same array when nothing changes', () => {
			expect(replaceItems(items, () => true, [...items])).toBe(items);
		});
	});
});
