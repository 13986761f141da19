import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClientLink } from '@/components/InvoiceDetail/ClientLink';
import { InvoiceAmounts } from '@/components/InvoiceDetail/InvoiceAmounts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SpreadRow } from '@/components/ui/SpreadRow';
import type { InvoiceBalance } from '@/domain/invoices/balance';

interface InvoiceOverviewProps {
	balance: InvoiceBalance;
	/** False when a `PaidCard` shows the amounts. */
	hasAmounts: boolean;
}

/** The screen's header can truncate a longer invoice number, so the card repeats it in full. */
const MAX_HEADER_NUMBER_LENGTH = 16;

function renderIdentifier(label: string, value: string): ReactNode {
	return (
		<SpreadRow>
			<AppText variant='footnote' color='textMuted'>
				{label}
			</AppText>
			<AppText variant='badge' selectable className='max-w-full'>
				{value}
			</AppText>
		</SpreadRow>
	);
}

export function InvoiceOverview({ balance, hasAmounts }: InvoiceOverviewProps): ReactNode {
	const { number, reference, notes } = balance.invoice;
	const isNumberLong = number.length > MAX_HEADER_NUMBER_LENGTH;
	return (
		<Card className='px-4 py-3'>
			<ClientLink invoice={balance.invoice} />
			{hasAmounts && <InvoiceAmounts balance={balance} />}
			{(isNumberLong || !!reference || !!notes) && (
				<View className='mt-2.5 gap-1 border-t border-border pt-2.5'>
					{isNumberLong && renderIdentifier('Number', number)}
					{!!reference && renderIdentifier('Reference', reference)}
					{!!notes && (
						<AppText variant='footnote' color='textMuted' selectable>
							{notes}
						</AppText>
					)}
				</View>
			)}
		</Card>
	);
}
