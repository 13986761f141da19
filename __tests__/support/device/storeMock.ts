import { Platform } from 'react-native';

import {
	buildIntroductoryOffer,
	buildProducts,
	buildStoreError,
} from '@/__tests__/support/device/storeBuilders';
import type {
	StoreBillingModule,
	StoreProduct,
	StorePurchase,
} from '@/modules/store-billing/src/storeBillingModule';
import type { PurchaseResult } from '@/services/billing';

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;
const PURCHASE_TOKEN = 'purchase-token';

/** Follows `modules/store-billing`: StoreKit under the iOS preset, Play Billing under Android's. */
export function createStoreMock() {
	const isAppStore = Platform.OS === 'ios';
	const listeners = new Set<() => void>();
	let subscription: { productId: string; expiresAtMs: number; isAcknowledged: boolean } | undefined;
	let pendingProductId: string | undefined;
	let isTrialEligible = true;
	let isOnline = true;
	let isRestoreRequired = false;
	let isNextRestoreCancelled = false;
	let nextPurchaseResult: PurchaseResult = 'purchased';

	function assertOnline(): void {
		if (!isOnline) throw buildStoreError('ERR_STORE_UNAVAILABLE');
	}

	/** StoreKit lists an ineligible offer and has no tokens. Play omits the offer. */
	function listProducts(): StoreProduct[] {
		const products = buildProducts({ ...buildIntroductoryOffer(), isEligible: isTrialEligible });
		return products.map(({ id, offers }) => ({
			id,
			offers: isAppStore
				? offers.map(({ isEligible, phases }) => ({ isEligible, phases }))
				: offers.filter(({ isEligible }) => isEligible),
		}));
	}

	/** `currentEntitlements` cannot throw, lists nothing pending, and sees a renewal only online. */
	function listAppStorePurchases(): StorePurchase[] {
		if (!subscription) return [];
		if (isOnline && subscription.expiresAtMs <= Date.now()) subscription.expiresAtMs += PERIOD_MS;
		const { productId, expiresAtMs } = subscription;
		return expiresAtMs > Date.now() ? [{ productId, state: 'purchased', expiresAtMs }] : [];
	}

	function listPlayPurchases(): StorePurchase[] {
		assertOnline();
		const productId = subscription?.productId ?? pendingProductId;
		if (!productId) return [];
		const acknowledgement = {
			token: PURCHASE_TOKEN,
			isAcknowledged: subscription?.isAcknowledged ?? false,
		};
		return [{ productId, state: subscription ? 'purchased' : 'pending', acknowledgement }];
	}

	async function getPurchases(): Promise<StorePurchase[]> {
		if (isRestoreRequired) return [];
		return isAppStore ? listAppStorePurchases() : listPlayPurchases();
	}

	function startSubscription(productId: string): void {
		// The Swift module finishes a transaction itself.
		subscription = { productId, expiresAtMs: Date.now() + PERIOD_MS, isAcknowledged: isAppStore };
		pendingProductId = undefined;
		isTrialEligible = false;
	}

	function assertPurchasable(productId: string, offerToken: string | null): void {
		assertOnline();
		const offers = listProducts().find(({ id }) => id === productId)?.offers ?? [];
		if (!offers.some(({ token = null }) => token === offerToken))
			throw buildStoreError('ERR_STORE_FAILED');
		const isOwned = productId === (subscription?.productId ?? pendingProductId);
		if (isOwned && !isAppStore) throw buildStoreError('ERR_ALREADY_OWNED');
	}

	const nativeModule: StoreBillingModule = {
		async getProducts(productIds) {
			assertOnline();
			return listProducts().filter(({ id }) => productIds.includes(id));
		},
		getPurchases,
		async restorePurchases() {
			// Offline, `AppStore.sync` is reported to throw `userCancelled`.
			const isCancelled = isNextRestoreCancelled || (isAppStore && !isOnline);
			isNextRestoreCancelled = false;
			if (isCancelled) throw buildStoreError('ERR_CANCELLED');
			isRestoreRequired = false;
			return getPurchases();
		},
		async purchaseProduct(productId, offerToken) {
			assertPurchasable(productId, offerToken);
			const result = nextPurchaseResult;
			nextPurchaseResult = 'purchased';
			switch (result) {
				case 'cancelled':
					throw buildStoreError('ERR_CANCELLED');
				case 'failed':
					throw buildStoreError('ERR_STORE_FAILED');
				case 'pending':
					pendingProductId = productId;
					return isAppStore ? [{ productId, state: 'pending' }] : getPurchases();
				case 'purchased':
					startSubscription(productId);
					return getPurchases();
			}
		},
		async acknowledgePurchase(token) {
			if (!subscription || token !== PURCHASE_TOKEN) throw buildStoreError('ERR_STORE_FAILED');
			subscription.isAcknowledged = true;
		},
		openSubscriptionManagement: async () => assertOnline(),
		addListener(_eventName, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
	};

	return {
		nativeModule,
		getSubscription: () => subscription,
		disconnectNetwork() {
			isOnline = false;
		},
		setNextPurchaseResult(result: PurchaseResult) {
			nextPurchaseResult = result;
		},
		cancelNextRestore() {
			isNextRestoreCancelled = true;
		},
		/** The account holds Pro, which only `restorePurchases` reveals. */
		setRestorablePurchase() {
			startSubscription('dueward.pro.annual');
			isRestoreRequired = true;
		},
		approvePendingPurchase() {
			if (!pendingProductId) throw new Error('pendingProductId is not set');
			startSubscription(pendingProductId);
			listeners.forEach((listener) => listener());
		},
		/** Neither store sends an event for this or for `expireSubscription`. */
		declinePendingPurchase() {
			pendingProductId = undefined;
		},
		expireSubscription() {
			subscription = undefined;
		},
	};
}
