import { getInitials } from '@/utils/initials';

describe('getInitials', () => {
	it.each([
		['Northfield Studio', 'NS'],
		['Little Oak Nursery', 'LO'],
		['Pine & Post', 'PP'],
		['“élan” (Paris)', 'ÉP'],
		['acme', 'A'],
		['山田商事', '山'],
		['🌲 Works', '🌲W'],
	])('should shorten %j to %j', (name, expectedInitials) => {
		expect(getInitials(name)).toBe(expectedInitials);
	});
});
