import { ignoreProgress } from '@/dev/recordInput';
import { computeFxHashInBatches, computeFxHash } from '@/utils/checksum';

describe('computeFxHash', () => {
	it.each([
		['a changed digit', '1000', '1001'],
		['swapped digits', '1200', '2100'],
		['swapped words', 'aaaabbbb', 'bbbbaaaa'],
		['an added zero byte', 'a', 'a\0'],
	])('should differ for %s', (_name, first, second) => {
		expect(computeFxHash(first)).not.toBe(computeFxHash(second));
	});
});

describe('computeFxHashInBatches', () => {
	it('should equal computeFxHash for a text of several batches', async () => {
		const text = 'Müller'.repeat(100_001);
		expect(await computeFxHashInBatches(new TextEncoder().encode(text), ignoreProgress)).toBe(
			computeFxHash(text),
		);
	});
});
