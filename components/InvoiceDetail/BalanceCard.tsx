import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeDueStatus, STATUS_LABELS } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { getInvoiceBalance } from '@/domain/invoices/balance';
import { getClient, type InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { joinDetails } from '@/utils/text';

interface BalanceCardProps {
	invoiceRecords: InvoiceRecords;
}

/** The screen's header truncates a longer invoice number, so the card repeats it in full. */
const MAX_HEADER_NUMBER_LENGTH = 12;

export function BalanceCard({ invoiceRecords }: BalanceCardProps): ReactNode {
	const context = useQueryContext();
	const { formatMoney, formatShortDate } = context.formatter;
	const { invoice } = invoiceRecords;
	const client = getClient(useRecords(), invoice.clientId);
	const balance = getInvoiceBalance(invoiceRecords, context.today);
	const { receivedMinor, writtenOffMinor } = balance;

	return (
		<Card className='p-4'>
			<SpreadRow className='gap-y-1'>
				<AppText variant='heading' numberOfLines={3} className='shrink'>
					{client.name}
				</AppText>
				<Badge {...describeDueStatus(balance, context)} />
			</SpreadRow>
			{invoice.number.length > MAX_HEADER_NUMBER_LENGTH && (
				<AppText variant='mono' color='textMuted' className='mt-1'>
					{invoice.number}
				</AppText>
			)}
			<AppText variant='footnote' color='textMuted' className='mt-1'>
				{joinDetails(
					invoice.status === 'active' ? STATUS_LABELS.active : undefined,
					`Issued ${formatShortDate(invoice.issueDate)}`,
					`Due ${formatShortDate(invoice.dueDate)}`,
				)}
			</AppText>
			<AppText variant='caption' color='textMuted' className='mt-3'>
				Outstanding
			</AppText>
			<LargeAmount text={formatMoney(balance.outstandingMinor, invoice.currency)} />
			<View className='mb-1.5 mt-2'>
				<ProgressBar value={receivedMinor} total={invoice.amountMinor} color='success' />
			</View>
			<SpreadRow>
				<AppText variant='caption' color={receivedMinor > 0 ? 'success' : 'textMuted'}>
					{formatMoney(receivedMinor, invoice.currency)} paid
				</AppText>
				{writtenOffMinor > 0 && (
					<AppText variant='caption' color='textMuted'>
						{formatMoney(writtenOffMinor, invoice.currency)} written off
					</AppText>
				)}
				<AppText variant='caption' color='textMuted'>
					{formatMoney(invoice.amountMinor, invoice.currency)} total
				</AppText>
			</SpreadRow>
			{!!invoice.notes && (
				<View className='mt-3 border-t border-border pt-3'>
					<AppText variant='caption' color='textMuted' selectable>
						{invoice.notes}
					</AppText>
				</View>
			)}
		</Card>
	);
}
