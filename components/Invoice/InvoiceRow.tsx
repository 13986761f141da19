import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { describeDueStatus, getToneTextColor } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import type { InvoiceBalance } from '@/domain/invoices/balance';
import { openInvoice } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface InvoiceRowProps {
	balance: InvoiceBalance;
	/** Omit it in a list of one client's invoices: the row then starts with the due date. */
	clientName?: string;
	/** A control below the text. Screen readers reach it separately from the row. */
	children?: ReactNode;
}

/** A card that opens Invoice Detail. A paid invoice shows its total, any other its balance. */
export function InvoiceRow({ balance, clientName, children }: InvoiceRowProps): ReactNode {
	const context = useQueryContext();
	const { isTextLarge } = useLayout();
	const { formatMoney, formatShortDate } = context.formatter;
	const { invoice, outstandingMinor } = balance;
	const title = clientName ?? `Due ${formatShortDate(invoice.dueDate)}`;
	const amount = formatMoney(outstandingMinor || invoice.amountMinor, invoice.currency);
	const dueStatus = describeDueStatus(balance, context);
	const handlePress = (): void => openInvoice(invoice.id);

	return (
		<Card className='mb-2.5'>
			<Touchable
				role='button'
				aria-label={`${title}, ${amount}, ${invoice.number}, ${dueStatus.label}`}
				onPress={handlePress}
				className={clsx('px-4 pt-3 active:opacity-60', !children && 'pb-3')}>
				<SpreadRow>
					<AppText
						variant='label'
						numberOfLines={1}
						className={isTextLarge ? 'w-full' : 'grow basis-20'}>
						{title}
					</AppText>
					<AppText variant='amount'>{amount}</AppText>
				</SpreadRow>
				<SpreadRow className='mt-0.5'>
					<AppText variant='mono' color='textMuted' numberOfLines={1} className='grow basis-20'>
						{invoice.number}
					</AppText>
					<AppText variant='caption' color={getToneTextColor(dueStatus.tone)}>
						{dueStatus.label}
					</AppText>
				</SpreadRow>
			</Touchable>
			{!!children && (
				<View className='flex-row px-4 pb-1.5 pt-0.5'>
					{children}
					<Touchable accessible={false} tabIndex={-1} onPress={handlePress} className='flex-1' />
				</View>
			)}
		</Card>
	);
}
