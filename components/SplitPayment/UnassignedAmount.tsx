import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { useFormatter } from '@/hooks/useAppState';

interface UnassignedAmountProps {
	/** Negative when the allocations exceed the amount received. */
	unassignedMinor: number;
	currency: string;
}

export function UnassignedAmount({ unassignedMinor, currency }: UnassignedAmountProps): ReactNode {
	const { formatMoney } = useFormatter();
	const label = unassignedMinor < 0 ? 'More than received' : 'Left to assign';
	const amount = formatMoney(Math.abs(unassignedMinor), currency);
	return (
		<SpreadRow accessible role='group' aria-label={`${label}, ${amount}`}>
			<AppText variant='caption' color='textMuted'>
				{label}
			</AppText>
			<AppText variant='amount' color={unassignedMinor === 0 ? 'success' : 'danger'}>
				{amount}
			</AppText>
		</SpreadRow>
	);
}
