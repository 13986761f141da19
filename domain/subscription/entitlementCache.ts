import { differenceInHours } from 'date-fns/differenceInHours';

import type { Entitlement, EntitlementCache } from '@/types/entitlement';
import type { IsoDateTime } from '@/types/records';

/** An unanswered Ask to Buy request expires after this time, without an event. */
const PENDING_TIMEOUT_HOURS = 24;
const RENEWAL_GRACE_HOURS = 72;

function getPendingAt(
	{ isPro, isPending }: Entitlement,
	cachedPendingAt: IsoDateTime | undefined,
	now: Date,
): IsoDateTime | undefined {
	if (isPending) return now.toISOString();
	if (isPro || isPending === false || !cachedPendingAt) return undefined;

	// The absolute value also expires a timestamp that was written under a wrong clock.
	const ageHours = Math.abs(differenceInHours(now, cachedPendingAt));
	return ageHours < PENDING_TIMEOUT_HOURS ? cachedPendingAt : undefined;
}

/** Carries a pending purchase over from `cache` when the store cannot report it. */
export function buildEntitlementCache(
	entitlement: Entitlement,
	cache: EntitlementCache | undefined,
	now: Date,
): EntitlementCache {
	const { isPro, productId, expiresAt } = entitlement;
	const pendingAt = getPendingAt(entitlement, cache?.pendingAt, now);
	return { isPro, productId, expiresAt, pendingAt, checkedAt: now.toISOString() };
}

/** Returns true while a missing entitlement can be a renewal that the device has not received. */
export function isInRenewalGrace(cache: EntitlementCache | undefined, now: Date): boolean {
	if (!cache?.expiresAt) return false;
	return differenceInHours(now, cache.expiresAt) < RENEWAL_GRACE_HOURS;
}
