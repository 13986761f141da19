import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import type { ClientSummary } from '@/domain/clients/clientSummaries';
import { openClient } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface ClientRowProps {
	summary: ClientSummary;
}

export const ClientRow = memo(function ClientRow({ summary }: ClientRowProps): ReactNode {
	const { client, invoiceCount, overdueCount, totals } = summary;
	const { formatMoney, formatCount, formatNumber } = useFormatter();
	const { isCompact, isTextLarge } = useLayout();
	// Destructuring takes a whole code point, where an index could split an emoji.
	const [initial] = client.name.toUpperCase();

	return (
		<Card className='mb-2.5'>
			<Touchable
				role='button'
				onPress={() => openClient(client.id)}
				className='flex-row items-center gap-3 py-3 pl-4 pr-2 active:opacity-60'>
				{!isCompact && (
					<View
						aria-hidden
						className='h-10 w-10 items-center justify-center rounded-full bg-surfaceMuted'>
						<AppText variant='subheading' maxFontSizeMultiplier={1}>
							{initial}
						</AppText>
					</View>
				)}
				<SpreadRow className='-mr-2 flex-1'>
					<View className={isTextLarge ? 'w-full' : 'grow basis-28'}>
						<AppText variant='label' numberOfLines={1}>
							{client.name}
						</AppText>
						<AppText variant='footnote' color='textMuted'>
							{invoiceCount === 0 ? 'No invoices' : formatCount(invoiceCount, 'invoice')}
							{overdueCount > 0 && (
								<AppText variant='footnote' color='danger'>
									{` · ${formatNumber(overdueCount)} overdue`}
								</AppText>
							)}
						</AppText>
					</View>
					<View className='ml-auto items-end'>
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
				<Icon name='chevron-right' size={22} color='textMuted' />
			</Touchable>
		</Card>
	);
});
