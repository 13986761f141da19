import type {
	PricingPhase,
	StoreOffer,
	StoreProduct,
} from '@/modules/store-billing/src/storeBillingModule';
import { PRODUCT_IDS, type Product, type TrialPeriod } from '@/services/billing';

const PERIOD_PATTERN = /^P(\d+)([DWMY])$/;

const UNITS_BY_DESIGNATOR: Record<string, TrialPeriod['unit']> = {
	D: 'day',
	W: 'week',
	M: 'month',
	Y: 'year',
};

/** Google Play can report a period in days as weeks and days: 30 days as `P4W2D`. */
function normalizePeriod(period: string): string {
	const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(period) ?? [];
	if (!weekCount || !dayCount) return period;
	return `P${Number(weekCount) * 7 + Number(dayCount)}D`;
}

function parseTrialPeriod({ period, cycleCount }: PricingPhase): TrialPeriod | undefined {
	const [, unitCount, designator = ''] = PERIOD_PATTERN.exec(normalizePeriod(period)) ?? [];
	const unit = UNITS_BY_DESIGNATOR[designator];
	if (!unit) return undefined;
	return { count: Number(unitCount) * Math.max(cycleCount, 1), unit };
}

/** An offer with a discounted phase is no trial: the paywall could not state its terms. */
function getTrial({ isEligible, phases }: StoreOffer): TrialPeriod | undefined {
	const [firstPhase] = phases;
	if (!isEligible || phases.length !== 2 || firstPhase?.priceMicros !== 0) return undefined;
	return parseTrialPeriod(firstPhase);
}

/** Returns the offer to display and to buy: an eligible free trial, or else the base plan. */
export function selectOffer({ offers }: StoreProduct): StoreOffer | undefined {
	const trialOffer = offers.find((offer) => getTrial(offer) !== undefined);
	return trialOffer ?? offers.find(({ phases }) => phases.length === 1);
}

export function toProduct(storeProduct: StoreProduct): Product | undefined {
	const offer = selectOffer(storeProduct);
	const regularPhase = offer?.phases.at(-1);
	if (!offer || !regularPhase) return undefined;

	return {
		id: storeProduct.id,
		period: storeProduct.id === PRODUCT_IDS.annual ? 'year' : 'month',
		displayPrice: regularPhase.displayPrice,
		priceMicros: regularPhase.priceMicros,
		trial: getTrial(offer),
	};
}
