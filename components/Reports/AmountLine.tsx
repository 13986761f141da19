import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { useFormatter } from '@/hooks/useAppState';

interface AmountLineProps {
	label: string;
	amountMinor: number;
	currency: string;
}

export function AmountLine({ label, amountMinor, currency }: AmountLineProps): ReactNode {
	const amount = useFormatter().formatMoney(amountMinor, currency);
	return (
		<SpreadRow accessible role='group' aria-label={`${label}: ${amount}`} className='py-0.5'>
			<AppText variant='caption' color='textMuted'>
				{label}
			</AppText>
			<AppText variant='smallLabel'>{amount}</AppText>
		</SpreadRow>
	);
}
