import * as z from 'zod';

export const entitlementCacheSchema = z.object({
	isPro: z.boolean(),
	productId: z.string().optional(),
	/** Google Play does not report it. */
	expiresAt: z.iso.datetime().optional(),
	/** When the store last reported a purchase that awaits approval. */
	pendingAt: z.iso.datetime().optional(),
	checkedAt: z.iso.datetime(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export interface Entitlement extends Omit<EntitlementCache, 'pendingAt' | 'checkedAt'> {
	/** Undefined when the store does not list pending purchases, like the App Store. */
	isPending?: boolean;
}
