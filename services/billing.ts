import type { Entitlement } from '@/types/entitlement';

export const PRODUCT_IDS = {
	monthly: 'dueward.pro.monthly',
	annual: 'dueward.pro.annual',
} as const;

export interface TrialPeriod {
	count: number;
	unit: 'day' | 'week' | 'month' | 'year';
}

export interface Product {
	id: string;
	period: 'month' | 'year';
	/** The store's localized price, shown unchanged. */
	displayPrice: string;
	/** The price in millionths of the store currency, for comparing the two plans. */
	priceMicros: number;
	/** Present only when the store account is eligible for a free trial. */
	trial?: TrialPeriod;
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';
export type RestoreResult = Entitlement | 'cancelled';

/** The store gave no definite answer. The cached entitlement stays in use. */
export class StoreUnavailable extends Error {
	override name = 'StoreUnavailable';
}

/**
 * A method rejects with `StoreUnavailable` when the store cannot be reached. On iOS, `getEntitlement`
 * then answers from the device instead, and `restore` can report `cancelled`.
 */
export interface Billing {
	/** Returns the monthly product, then the annual product. */
	getProducts(): Promise<Product[]>;
	purchase(productId: string): Promise<PurchaseResult>;
	/** Can prompt for the store password, so it runs only on the user's request. */
	restore(): Promise<RestoreResult>;
	getEntitlement(): Promise<Entitlement>;
	/** Calls `listener` when the entitlement may have changed. Returns an unsubscribe function. */
	onChange(listener: () => void): () => void;
	openSubscriptionManagement(): Promise<void>;
}
