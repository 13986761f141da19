import * as z from 'zod';

export const entitlementCacheSchema = z.object({
	isPro: z.boolean(),
	productId: z.string().optional(),
	/** For display only. Google Play does not report it. */
	expiresAt: z.iso.datetime().optional(),
	checkedAt: z.iso.datetime(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;
export type Entitlement = Omit<EntitlementCache, 'checkedAt'>;
