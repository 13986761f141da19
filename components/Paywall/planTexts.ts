import type { Product, TrialPeriod } from '@/services/billing';
import type { Formatter } from '@/utils/formatter';

export const PLAN_NAMES: Record<Product['period'], string> = { month: 'Monthly', year: 'Annual' };

function describeTrial({ count, unit }: TrialPeriod, { formatCount }: Formatter): string {
	return unit === 'week' ? formatCount(count * 7, 'day') : formatCount(count, unit);
}

/** Returns the trial, or what the annual plan saves over twelve monthly payments. */
export function describePlanBenefit(
	product: Product,
	products: Product[],
	formatter: Formatter,
): string | undefined {
	if (product.trial) return `${describeTrial(product.trial, formatter)} free`;

	const monthlyProduct = products.find(({ period }) => period === 'month');
	if (product.period !== 'year' || !monthlyProduct) return undefined;

	const savedPercent = Math.floor(
		100 - (100 * product.priceMicros) / (12 * monthlyProduct.priceMicros),
	);
	return savedPercent > 0 ? `Save ${savedPercent}%` : undefined;
}

export function describeRenewal({ trial }: Product, formatter: Formatter): string {
	const renewal = 'Renews until you cancel in your store account.';
	if (!trial) return renewal;
	return `Starts after ${describeTrial(trial, formatter)} free. Cancel at least a day before the trial ends and you pay nothing. ${renewal}`;
}
