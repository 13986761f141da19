import type {
	PricingPhase,
	StoreErrorCode,
	StoreOffer,
	StoreProduct,
	StorePurchase,
} from '@/modules/store-billing/src/storeBillingModule';
import { PRODUCT_IDS } from '@/services/billing';

const MONTHLY_PHASE = {
	displayPrice: '4,99 €',
	priceMicros: 4_990_000,
	period: 'P1M',
	cycleCount: 0,
};
const ANNUAL_PHASE = {
	displayPrice: '39,99 €',
	priceMicros: 39_990_000,
	period: 'P1Y',
	cycleCount: 0,
};

/** Builds a monthly offer that starts with one free week, unless `phase` overrides it. */
export function buildIntroductoryOffer(phase: Partial<PricingPhase> = {}): StoreOffer {
	const firstPhase = {
		displayPrice: 'Free',
		priceMicros: 0,
		period: 'P1W',
		cycleCount: 1,
		...phase,
	};
	return { token: 'introductory-token', isEligible: true, phases: [firstPhase, MONTHLY_PHASE] };
}

/** Builds a Google Play purchase that still needs acknowledgement. */
export function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
	return {
		productId: PRODUCT_IDS.monthly,
		state: 'purchased',
		acknowledgement: { token: 'purchase-token', isAcknowledged: false },
		...overrides,
	};
}

export function buildStoreError(code: StoreErrorCode): Error {
	return Object.assign(new Error(`native call rejected with code ${code}`), { code });
}

/** Builds both products with their base plans, in another order than the app shows them. */
export function buildProducts(...introductoryOffers: StoreOffer[]): StoreProduct[] {
	const annualOffer = { token: 'annual-token', isEligible: true, phases: [ANNUAL_PHASE] };
	const monthlyOffer = { token: 'monthly-token', isEligible: true, phases: [MONTHLY_PHASE] };
	return [
		{ id: PRODUCT_IDS.annual, offers: [annualOffer] },
		{ id: PRODUCT_IDS.monthly, offers: [monthlyOffer, ...introductoryOffers] },
	];
}
