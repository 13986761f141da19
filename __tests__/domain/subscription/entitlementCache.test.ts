import { buildEntitlementCache, isInRenewalGrace } from '@/domain/subscription/entitlementCache';

const CHECKED_AT = '2027-03-02T12:00:00.000Z';

describe('buildEntitlementCache', () => {
	const cache = { isPro: false, pendingAt: CHECKED_AT, checkedAt: CHECKED_AT };

	it.each([
		[{ isPro: false }, '2027-03-03T11:59Z', '2027-03-02T12:00:00.000Z'],
		[{ isPro: false }, '2027-03-03T12:00Z', undefined],
		[{ isPro: false }, '2026-03-02T12:00Z', undefined],
		[{ isPro: true }, '2027-03-02T13:00Z', undefined],
		[{ isPro: false, isPending: false }, '2027-03-02T13:00Z', undefined],
		[{ isPro: false, isPending: true }, '2027-03-05T12:00Z', '2027-03-05T12:00:00.000Z'],
	])('should apply %j at %s with pendingAt %s', (entitlement, now, expectedPendingAt) => {
		expect(buildEntitlementCache(entitlement, cache, new Date(now)).pendingAt).toBe(
			expectedPendingAt,
		);
	});
});

describe('isInRenewalGrace', () => {
	it.each([
		[true, '2027-03-09T12:01:00.000Z'],
		[false, '2027-03-09T12:00:00.000Z'],
		[false, undefined],
	])('should be %s at noon on 12 March for expiresAt %s', (expectedResult, expiresAt) => {
		const cache = { isPro: true, expiresAt, checkedAt: CHECKED_AT };

		expect(isInRenewalGrace(cache, new Date('2027-03-12T12:00Z'))).toBe(expectedResult);
	});
});
