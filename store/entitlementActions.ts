import { buildEntitlementCache, isInRenewalGrace } from '@/domain/subscription/entitlementCache';
import { type PurchaseResult, type RestoreResult, StoreUnavailable } from '@/services/billing';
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
	restorePurchases: () => Promise<RestoreResult>;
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
		const cache = buildEntitlementCache(entitlement, state.getState().entitlement, getNow());
		publishEntitlement(cache);
		// The next launch asks the store again, so a failed cache write must not fail a purchase.
		await entitlementStorage
			.writeEntitlement(cache)
			.catch((error: unknown) => logger.logError('writeEntitlement', error));
	}

	/** Resolves to undefined when the store gives no answer. */
	async function queryStore<Reply>(request: Promise<Reply>): Promise<Reply | undefined> {
		try {
			return await request;
		} catch (error) {
			if (!(error instanceof StoreUnavailable)) logger.logError('queryStore', error);
			return undefined;
		}
	}

	/** Offline, StoreKit reports no entitlement and a cancelled restore. Only a price query fails. */
	async function isStoreReachable(): Promise<boolean> {
		return (await queryStore(billing.getProducts())) !== undefined;
	}

	async function loadCachedEntitlement(): Promise<void> {
		const cache = await entitlementStorage.readEntitlement();
		if (cache && !state.getState().entitlement) publishEntitlement(cache);
	}

	async function refreshEntitlement(): Promise<void> {
		const requestId = createRequestId();
		const entitlement = await queryStore(billing.getEntitlement());
		if (!entitlement) return;

		const canHaveRenewed =
			!entitlement.isPro && isInRenewalGrace(state.getState().entitlement, getNow());
		if (canHaveRenewed && !(await isStoreReachable())) return;
		await saveEntitlement(entitlement, requestId);
	}

	async function purchasePro(productId: string): Promise<PurchaseResult> {
		const result = await billing.purchase(productId);
		if (result === 'cancelled' || result === 'failed') return result;

		// The result itself is proof. The query adds the renewal date, or an immediate approval.
		const provenEntitlement =
			result === 'purchased' ? { isPro: true, productId } : { isPro: false, isPending: true };
		const entitlement = await queryStore(billing.getEntitlement());
		await saveEntitlement(entitlement?.isPro ? entitlement : provenEntitlement);
		return result;
	}

	async function restorePurchases(): Promise<RestoreResult> {
		const result = await billing.restore();
		if (result !== 'cancelled') await saveEntitlement(result);
		else if (!(await isStoreReachable())) throw new StoreUnavailable('restore ran offline');
		return result;
	}

	return { loadCachedEntitlement, refreshEntitlement, purchasePro, restorePurchases };
}
