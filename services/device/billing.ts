import { Platform } from 'react-native';

import {
	findStoreBillingModule,
	type StoreBillingModule,
	type StoreErrorCode,
	type StorePurchase,
} from '@/modules/store-billing/src/storeBillingModule';
import {
	PRODUCT_IDS,
	StoreUnavailable,
	type Billing,
	type Product,
	type PurchaseResult,
	type RestoreResult,
} from '@/services/billing';
import { selectOffer, toProduct } from '@/services/device/storeOffers';
import type { Entitlement } from '@/types/entitlement';
import type { Logger } from '@/types/logger';

const PRO_PRODUCT_IDS: string[] = [PRODUCT_IDS.monthly, PRODUCT_IDS.annual];
const EXPECTED_ERROR_CODES: StoreErrorCode[] = ['ERR_CANCELLED', 'ERR_STORE_UNAVAILABLE'];

function getStore(): StoreBillingModule {
	const store = findStoreBillingModule();
	if (!store) throw new StoreUnavailable('native module StoreBilling is not linked');
	return store;
}

function hasErrorCode(error: unknown, code: StoreErrorCode): boolean {
	return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

function isProPurchase({ productId, state }: StorePurchase): boolean {
	return state === 'purchased' && PRO_PRODUCT_IDS.includes(productId);
}

function hasPendingPurchase(purchases: StorePurchase[]): boolean {
	return purchases.some(({ state }) => state === 'pending');
}

function toEntitlement(purchases: StorePurchase[]): Entitlement {
	const proPurchase = purchases.find(isProPurchase);
	if (!proPurchase) {
		const isPending = Platform.OS === 'android' ? hasPendingPurchase(purchases) : undefined;
		return { isPro: false, isPending };
	}

	const { productId, expiresAtMs, gracePeriodExpiresAtMs = 0 } = proPurchase;
	if (expiresAtMs === undefined) return { isPro: true, productId };

	const expiresAt = new Date(Math.max(expiresAtMs, gracePeriodExpiresAtMs)).toISOString();
	return { isPro: true, productId, expiresAt };
}

function toPurchaseResult(purchases: StorePurchase[]): PurchaseResult {
	if (purchases.some(isProPurchase)) return 'purchased';
	return hasPendingPurchase(purchases) ? 'pending' : 'failed';
}

function onChange(listener: () => void): () => void {
	const subscription = findStoreBillingModule()?.addListener('onPurchasesChanged', listener);
	return () => subscription?.remove();
}

export function createDeviceBilling(logger: Logger): Billing {
	function logUnexpectedError(operation: string, error: unknown): void {
		const isExpected = EXPECTED_ERROR_CODES.some((code) => hasErrorCode(error, code));
		if (!isExpected) logger.logError(operation, error);
	}

	/** Runs a request for which any error means that the store gave no definite answer. */
	async function queryStore<Result>(
		request: (store: StoreBillingModule) => Promise<Result>,
	): Promise<Result> {
		const store = getStore();
		try {
			return await request(store);
		} catch (error) {
			logUnexpectedError('queryStore', error);
			throw new StoreUnavailable('store request failed', { cause: error });
		}
	}

	/**
	 * Google Play refunds a purchase that is not acknowledged within 3 days. A failure does not
	 * withhold Pro, and the next query retries it.
	 */
	function acknowledgePurchases(purchases: StorePurchase[]): void {
		for (const { acknowledgement } of purchases.filter(isProPurchase)) {
			if (!acknowledgement || acknowledgement.isAcknowledged) continue;
			getStore()
				.acknowledgePurchase(acknowledgement.token)
				.catch((error: unknown) => logUnexpectedError('acknowledgePurchase', error));
		}
	}

	async function getProducts(): Promise<Product[]> {
		const storeProducts = await queryStore((store) => store.getProducts(PRO_PRODUCT_IDS));
		return PRO_PRODUCT_IDS.map((productId) => {
			const storeProduct = storeProducts.find(({ id }) => id === productId);
			const product = storeProduct && toProduct(storeProduct);
			if (!product) throw new StoreUnavailable(`productId ${productId} has no offer in the store`);
			return product;
		});
	}

	async function requestPurchase(productId: string): Promise<StorePurchase[]> {
		const [storeProduct] = await queryStore((store) => store.getProducts([productId]));
		const offer = storeProduct && selectOffer(storeProduct);
		if (!offer) throw new StoreUnavailable(`productId ${productId} has no offer in the store`);

		try {
			return await getStore().purchaseProduct(productId, offer.token ?? null);
		} catch (error) {
			if (!hasErrorCode(error, 'ERR_ALREADY_OWNED')) throw error;
			return queryStore((store) => store.getPurchases());
		}
	}

	async function purchaseProduct(productId: string): Promise<PurchaseResult> {
		try {
			const purchases = await requestPurchase(productId);
			acknowledgePurchases(purchases);
			return toPurchaseResult(purchases);
		} catch (error) {
			if (error instanceof StoreUnavailable) throw error;
			if (hasErrorCode(error, 'ERR_STORE_UNAVAILABLE')) {
				throw new StoreUnavailable(`purchase of productId ${productId} failed`, { cause: error });
			}
			logUnexpectedError('purchaseProduct', error);
			return hasErrorCode(error, 'ERR_CANCELLED') ? 'cancelled' : 'failed';
		}
	}

	async function queryEntitlement(
		request: (store: StoreBillingModule) => Promise<StorePurchase[]>,
	): Promise<Entitlement> {
		const purchases = await queryStore(request);
		acknowledgePurchases(purchases);
		return toEntitlement(purchases);
	}

	async function restorePurchases(): Promise<RestoreResult> {
		try {
			return await queryEntitlement((store) => store.restorePurchases());
		} catch (error) {
			if (error instanceof Error && hasErrorCode(error.cause, 'ERR_CANCELLED')) return 'cancelled';
			throw error;
		}
	}

	return {
		getProducts,
		purchase: purchaseProduct,
		restore: restorePurchases,
		getEntitlement: () => queryEntitlement((store) => store.getPurchases()),
		onChange,
		openSubscriptionManagement: () => queryStore((store) => store.openSubscriptionManagement()),
	};
}
