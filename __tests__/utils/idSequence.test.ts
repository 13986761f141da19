import { createIdSequence } from '@/utils/idSequence';

describe('createIdSequence', () => {
	it('should number its ids after the prefix', () => {
		const createId = createIdSequence('a1');

		expect([createId(), createId()]).toEqual(['a1-1', 'a1-2']);
	});
});
