import { addDays } from 'date-fns/addDays';
import { delay } from 'es-toolkit/promise';
import * as z from 'zod';

import {
	type Billing,
	type Product,
	PRODUCT_IDS,
	type PurchaseResult,
	StoreUnavailable,
} from '@/services/billing';
import type { Entitlement } from '@/types/entitlement';

const SLOW_REPLY_MS = 3000;
const TRIAL_DAYS = 7;
const PERIOD_DAYS = { month: 30, year: 365 };

const MONTHLY_PRODUCT: Product = {
	id: PRODUCT_IDS.monthly,
	period: 'month',
	displayPrice: '$4.99',
	priceMicros: 4_990_000,
};

const ANNUAL_PRODUCT: Product = {
	id: PRODUCT_IDS.annual,
	period: 'year',
	displayPrice: '$39.99',
	priceMicros: 39_990_000,
};

export const storeAccountSchema = z.object({
	isTrialEligible: z.boolean(),
	subscription: z.object({ productId: z.string(), expiresAt: z.string() }).optional(),
	/** True while `getEntitlement` reports Free although the account has a subscription. */
	isRestoreRequired: z.boolean().optional(),
	pendingProductId: z.string().optional(),
});

type StoreAccount = z.infer<typeof storeAccountSchema>;
export type StoreConnection = 'online' | 'slow' | 'unreachable';

export interface FakeBilling extends Billing {
	getAccount: () => StoreAccount;
	getConnection: () => StoreConnection;
	getNextPurchaseResult: () => PurchaseResult;
	/** The number of `purchase` calls so far. */
	getPurchaseCount: () => number;
	/** Starts an annual subscription or expires the current one, and notifies `onChange`. */
	setProEntitlement: (isPro: boolean) => void;
	/** Simulates a reinstall: the account holds Pro, which only `restore` reveals. */
	setRestorablePurchase: () => void;
	setTrialEligibility: (isTrialEligible: boolean) => void;
	setConnection: (connection: StoreConnection) => void;
	/** Applies to one purchase. Later purchases succeed. */
	setNextPurchaseResult: (result: PurchaseResult) => void;
	/** Dismisses the sign-in prompt of one `restore` call. */
	cancelNextRestore: () => void;
	/** Completes the purchase that returned `pending`, and notifies `onChange`. */
	approvePendingPurchase: () => void;
}

interface FakeBillingOptions {
	getNow: () => Date;
	initialAccount?: StoreAccount;
	onAccountChange?: (account: StoreAccount) => void;
}

export function createFakeBilling({
	getNow,
	initialAccount = { isTrialEligible: true },
	onAccountChange,
}: FakeBillingOptions): FakeBilling {
	const listeners = new Set<() => void>();
	let account = initialAccount;
	let connection: StoreConnection = 'online';
	let nextPurchaseResult: PurchaseResult = 'purchased';
	let isNextRestoreCancelled = false;
	let purchaseCount = 0;

	function updateAccount(fields: Partial<StoreAccount>): void {
		account = { ...account, ...fields };
		onAccountChange?.(account);
	}

	function notifyListeners(): void {
		for (const listener of listeners) listener();
	}

	async function waitForReply(): Promise<void> {
		if (connection === 'unreachable') throw new StoreUnavailable('connection is unreachable');
		if (connection === 'slow') await delay(SLOW_REPLY_MS);
	}

	function listProducts(): Product[] {
		if (!account.isTrialEligible) return [MONTHLY_PRODUCT, ANNUAL_PRODUCT];
		return [{ ...MONTHLY_PRODUCT, trial: { count: TRIAL_DAYS, unit: 'day' } }, ANNUAL_PRODUCT];
	}

	function readEntitlement(): Entitlement {
		if (!account.subscription || account.isRestoreRequired) return { isPro: false };
		return { isPro: true, ...account.subscription };
	}

	function startSubscription(productId: string): void {
		const product = listProducts().find(({ id }) => id === productId);
		if (!product) throw new StoreUnavailable(`productId ${productId} is not a store product`);

		const expiresAt = addDays(getNow(), product.trial ? TRIAL_DAYS : PERIOD_DAYS[product.period]);
		updateAccount({
			subscription: { productId, expiresAt: expiresAt.toISOString() },
			isTrialEligible: false,
			isRestoreRequired: false,
			pendingProductId: undefined,
		});
	}

	return {
		async getProducts() {
			await waitForReply();
			return listProducts();
		},
		async purchase(productId) {
			purchaseCount += 1;
			await waitForReply();
			const result = nextPurchaseResult;
			nextPurchaseResult = 'purchased';
			if (result === 'purchased') startSubscription(productId);
			if (result === 'pending') updateAccount({ pendingProductId: productId });
			return result;
		},
		async restore() {
			await waitForReply();
			if (isNextRestoreCancelled) {
				isNextRestoreCancelled = false;
				return 'cancelled';
			}
			updateAccount({ isRestoreRequired: false });
			return readEntitlement();
		},
		async getEntitlement() {
			await waitForReply();
			return readEntitlement();
		},
		onChange(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		openSubscriptionManagement: waitForReply,

		getAccount: () => account,
		getConnection: () => connection,
		getNextPurchaseResult: () => nextPurchaseResult,
		getPurchaseCount: () => purchaseCount,
		setProEntitlement(isPro) {
			if (isPro) startSubscription(PRODUCT_IDS.annual);
			else updateAccount({ subscription: undefined, isRestoreRequired: false });
			notifyListeners();
		},
		setRestorablePurchase() {
			startSubscription(PRODUCT_IDS.annual);
			updateAccount({ isRestoreRequired: true });
		},
		setTrialEligibility(isTrialEligible) {
			updateAccount({ isTrialEligible });
		},
		setConnection(nextConnection) {
			connection = nextConnection;
		},
		setNextPurchaseResult(result) {
			nextPurchaseResult = result;
		},
		cancelNextRestore() {
			isNextRestoreCancelled = true;
		},
		approvePendingPurchase() {
			if (!account.pendingProductId) throw new Error('pendingProductId is not set');
			startSubscription(account.pendingProductId);
			notifyListeners();
		},
	};
}
