import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Appearance } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { SpreadRow } from '@/components/ui/SpreadRow';
import type { QueryContext } from '@/domain/context';
import type { Instalment } from '@/domain/promises/instalments';
import { useQueryContext } from '@/hooks/useAppState';
import { countDaysBetween } from '@/utils/calendar';

interface InstalmentRowProps {
	instalment: Instalment;
	currency: string;
	/** True for the first unpaid instalment. */
	isCurrent: boolean;
}

interface InstalmentStatus extends Appearance {
	label?: string;
}

const CURRENT_APPEARANCE: Appearance = { icon: 'clock-outline', tone: 'warning' };

function getInstalmentStatus(
	{ date, paidDate }: Instalment,
	isCurrent: boolean,
	{ today, formatter }: QueryContext,
): InstalmentStatus {
	if (paidDate)
		return {
			icon: 'check-bold',
			tone: 'success',
			label: `Paid ${formatter.formatShortDate(paidDate)}`,
		};

	const dayCount = countDaysBetween(today, date);
	if (dayCount < 0) {
		return {
			icon: 'exclamation-thick',
			tone: 'danger',
			label: `${formatter.formatCount(-dayCount, 'day')} late`,
		};
	}
	if (!isCurrent) return { icon: 'circle-small', tone: 'neutral' };
	if (dayCount === 0) return { ...CURRENT_APPEARANCE, label: 'Today' };
	if (dayCount === 1) return { ...CURRENT_APPEARANCE, label: 'Tomorrow' };
	return { ...CURRENT_APPEARANCE, label: `In ${formatter.formatCount(dayCount, 'day')}` };
}

export function InstalmentRow({ instalment, currency, isCurrent }: InstalmentRowProps): ReactNode {
	const context = useQueryContext();
	const { formatMoney, formatShortDate } = context.formatter;
	const { amountMinor, remainingMinor } = instalment;
	const { icon, tone, label } = getInstalmentStatus(instalment, isCurrent, context);
	const dateText = formatShortDate(instalment.date);
	const isPartlyPaid = remainingMinor > 0 && remainingMinor < amountMinor;
	const amountText = isPartlyPaid
		? `${formatMoney(remainingMinor, currency)} left`
		: formatMoney(amountMinor, currency);

	return (
		<View
			accessible
			role='group'
			aria-label={[dateText, amountText, label].filter(Boolean).join(', ')}
			className='flex-row items-center gap-2.5 py-1'>
			<IconCircle icon={icon} tone={tone} />
			<SpreadRow className='flex-1'>
				<AppText variant='smallLabel' className='min-w-14'>
					{dateText}
				</AppText>
				<AppText
					variant='footnote'
					color={tone === 'danger' ? 'danger' : 'textMuted'}
					className='grow'>
					{label}
				</AppText>
				<AppText variant='smallLabel'>{amountText}</AppText>
			</SpreadRow>
		</View>
	);
}
