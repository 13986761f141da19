import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import type { CurrencyTotal } from '@/domain/invoices/balance';
import { openClient } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import type { Client } from '@/types/records';

interface ClientRowProps {
	client: Client;
	detail: string;
	/** Follows `detail` in the danger color. */
	warning?: string;
	totals: readonly Pick<CurrencyTotal, 'currency' | 'outstandingMinor'>[];
}

/** A row of a group that opens Client Detail. */
export function ClientRow({ client, detail, warning, totals }: ClientRowProps): ReactNode {
	const { formatMoney } = useFormatter();
	const { isCompact, isTextLarge } = useLayout();
	return (
		<Touchable
			role='button'
			onPress={() => openClient(client.id)}
			className='flex-row items-center gap-3 py-[11px] active:opacity-60'>
			{!isCompact && <Avatar name={client.name} />}
			<SpreadRow className='flex-1'>
				<View className={isTextLarge ? 'w-full' : 'grow basis-28'}>
					<AppText variant='label' numberOfLines={1}>
						{client.name}
					</AppText>
					<AppText variant='footnote' color='textMuted'>
						{detail}
						{!!warning && <AppText variant='footnote' color='danger'>{` · ${warning}`}</AppText>}
					</AppText>
				</View>
				<View className={clsx('max-w-full', !isTextLarge && 'ml-auto items-end')}>
					{totals.map(({ currency, outstandingMinor }) => (
						<AppText key={currency} variant='amount'>
							{formatMoney(outstandingMinor, currency)}
						</AppText>
					))}
					{totals.length === 0 && (
						<AppText variant='caption' color='textMuted'>
							None active
						</AppText>
					)}
				</View>
			</SpreadRow>
		</Touchable>
	);
}
