import { type PurchaseResult, StoreUnavailable } from '@/services/billing';
import type { Services } from '@/services/services';
import type { StateStore } from '@/store/appState';
import type { ReadQueryContext } from '@/store/queryContext';
import type { Entitlement, EntitlementCache } from '@/types/entitlement';

export interface EntitlementActions {
	loadCachedEntitlement: () => Promise<void>;
	/** Asks the store. Never rejects: without a definite answer, the cache stays in use. */
	refreshEntitlement: () => Promise<void>;
	/** Rejects with `StoreUnavailable`. */
	purchasePro: (productId: string) => Promise<PurchaseResult>;
	/** Resolves to the store account's entitlement. Rejects with `StoreUnavailable`. */
	restorePurchases: () => Promise<Entitlement>;
}

export function createEntitlementActions(
	state: StateStore,
	readQueryContext: ReadQueryContext,
	{ billing, entitlementStorage, logger, getNow }: Services,
): EntitlementActions {
	// Requests are numbered, so that a slow reply cannot overwrite a newer one.
	let latestRequestId = 0;
	let savedRequestId = 0;

	function createRequestId(): number {
		latestRequestId += 1;
		return latestRequestId;
	}

	function publishEntitlement(entitlement: EntitlementCache): void {
		const context = readQueryContext(state.getState().records, entitlement);
		state.setState({ entitlement, context });
	}

	async function saveEntitlement(
		entitlement: Entitlement,
		requestId = createRequestId(),
	): Promise<void> {
		if (requestId < savedRequestId) return;

		savedRequestId = requestId;
		const cache = { ...entitlement, checkedAt: getNow().toISOString() };
		publishEntitlement(cache);
		// The next launch asks the store again, so a failed cache write must not fail a purchase.
		await entitlementStorage
			.writeEntitlement(cache)
			.catch((error: unknown) => logger.logError('writeEntitlement', error));
	}

	/** Resolves to undefined when the store gives no answer. */
	async function queryEntitlement(): Promise<Entitlement | undefined> {
		try {
			return await billing.getEntitlement();
		} catch (error) {
			if (!(error instanceof StoreUnavailable)) logger.logError('getEntitlement', error);
			return undefined;
		}
	}

	async function loadCachedEntitlement(): Promise<void> {
		const cache = await entitlementStorage.readEntitlement();
		if (cache && !state.getState().entitlement) publishEntitlement(cache);
	}

	async function refreshEntitlement(): Promise<void> {
		const requestId = createRequestId();
		const entitlement = await queryEntitlement();
		if (entitlement) await saveEntitlement(entitlement, requestId);
	}

	async function purchasePro(productId: string): Promise<PurchaseResult> {
		const result = await billing.purchase(productId);
		if (result !== 'purchased') return result;

		// The purchase itself proves Pro. The query adds only the renewal date.
		const entitlement = await queryEntitlement();
		await saveEntitlement(entitlement?.isPro ? entitlement : { isPro: true, productId });
		return result;
	}

	async function restorePurchases(): Promise<Entitlement> {
		const entitlement = await billing.restore();
		await saveEntitlement(entitlement);
		return entitlement;
	}

	return { loadCachedEntitlement, refreshEntitlement, purchasePro, restorePurchases };
}
