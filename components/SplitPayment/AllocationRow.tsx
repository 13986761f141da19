import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeDueStatus, getToneTextColor } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useAmountFieldProps } from '@/components/ui/useAmountFieldProps';
import { describePause, findActiveDispute } from '@/domain/followUp/pauseState';
import type { InvoiceBalance } from '@/domain/invoices/balance';
import { describeRemainingPromise, findOpenPromise } from '@/domain/promises/promiseState';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface AllocationRowProps extends Pick<
	TextFieldProps,
	'value' | 'error' | 'inputRef' | 'onChangeText'
> {
	balance: InvoiceBalance;
}

export function AllocationRow({ balance, ...fieldProps }: AllocationRowProps): ReactNode {
	const context = useQueryContext();
	const { isCompact } = useLayout();
	const { invoice } = balance;
	const amountFieldProps = useAmountFieldProps(invoice.currency);
	const invoiceRecords = joinInvoiceRecords(useRecords(), invoice);
	const dueStatus = describeDueStatus(balance, context);
	const dispute = findActiveDispute(invoice, context.today);
	const promise = findOpenPromise(invoiceRecords.promises);
	return (
		<View className={isCompact ? 'gap-2 py-3' : 'flex-row gap-3 py-3'}>
			<View className='shrink grow'>
				<AppText variant='mono'>{invoice.number}</AppText>
				<AppText variant='footnote' color='textMuted'>
					{context.formatter.formatMoney(balance.outstandingMinor, invoice.currency)} outstanding
				</AppText>
				<AppText variant='footnote' color={getToneTextColor(dueStatus.tone)}>
					{dueStatus.label}
				</AppText>
				{dispute && (
					<AppText variant='footnote' color='warning'>
						{describePause(dispute, context.formatter)}
					</AppText>
				)}
				{promise && (
					<AppText variant='footnote' color='success'>
						{describeRemainingPromise(invoiceRecords, promise, context)}
					</AppText>
				)}
			</View>
			<TextField
				{...amountFieldProps}
				{...fieldProps}
				label={`Amount for ${invoice.number}`}
				isLabelHidden
				trailing={null}
				className={isCompact ? undefined : 'mt-0.5 w-36'}
			/>
		</View>
	);
}
