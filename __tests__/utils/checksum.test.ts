import { computeChecksum } from '@/utils/checksum';

describe('computeChecksum', () => {
	it.each([
		['a changed digit', '1000', '1001'],
		['swapped digits', '1200', '2100'],
		['swapped words', 'aaaabbbb', 'bbbbaaaa'],
		['an added zero byte', 'a', 'a\0'],
	])('should differ for %s', (_name, first, second) => {
		expect(computeChecksum(first)).not.toBe(computeChecksum(second));
	});
});
