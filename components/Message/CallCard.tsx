import type { ReactNode } from 'react';

import { describeDueStatus } from '@/components/Invoice/invoiceAppearance';
import { DraftRow } from '@/components/Message/DraftRow';
import type { MessageSheetName } from '@/components/Message/messageSheet';
import { RecipientRow } from '@/components/Message/RecipientRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { TextButton } from '@/components/ui/TextButton';
import { getInvoiceBalance } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext } from '@/hooks/useAppState';
import type { Client } from '@/types/records';
import { joinDetails } from '@/utils/text';

interface CallCardProps {
	invoiceRecords: InvoiceRecords;
	client: Client;
	onOpenSheet: (name: MessageSheetName) => void;
}

/** Whom to call and about what. Its heading introduces the message below as a script. */
export function CallCard({ invoiceRecords, client, onOpenSheet }: CallCardProps): ReactNode {
	const context = useQueryContext();
	const { number, reference } = invoiceRecords.invoice;
	const dueStatus = describeDueStatus(getInvoiceBalance(invoiceRecords, context.today), context);
	return (
		<>
			<Card className='px-3.5'>
				<RecipientRow client={client} channel='call' onPress={() => onOpenSheet('recipient')} />
				<DraftRow label='About'>
					<AppText variant='caption' className='flex-1 py-3'>
						{joinDetails(number, reference, dueStatus.label)}
					</AppText>
				</DraftRow>
			</Card>
			<SpreadRow className='-my-2 min-h-11'>
				<AppText role='heading' variant='subheading'>
					What to say
				</AppText>
				{!!client.phone && (
					<TextButton label='Already called?' onPress={() => onOpenSheet('call')} />
				)}
			</SpreadRow>
		</>
	);
}
