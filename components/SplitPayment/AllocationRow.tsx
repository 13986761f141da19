import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Control } from 'react-hook-form';

import { describeDueStatus, getToneTextColor } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { FormAmountField } from '@/components/ui/FormAmountField';
import type { SplitPaymentValues } from '@/domain/forms/splitPaymentForm';
import type { InvoiceBalance } from '@/domain/invoices/balance';
import type { SplitPaymentInput } from '@/domain/payments/splitPayments';
import { useQueryContext } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface AllocationRowProps {
	control: Control<SplitPaymentValues, unknown, SplitPaymentInput>;
	index: number;
	balance: InvoiceBalance;
}

export function AllocationRow({ control, index, balance }: AllocationRowProps): ReactNode {
	const context = useQueryContext();
	const { isCompact } = useLayout();
	const { number, currency } = balance.invoice;
	const dueStatus = describeDueStatus(balance, context);
	return (
		<View className={isCompact ? 'gap-2 py-3' : 'flex-row gap-3 py-3'}>
			<View className='shrink grow'>
				<AppText variant='mono'>{number}</AppText>
				<AppText variant='footnote' color='textMuted'>
					{context.formatter.formatMoney(balance.outstandingMinor, currency)} outstanding
				</AppText>
				<AppText variant='footnote' color={getToneTextColor(dueStatus.tone)}>
					{dueStatus.label}
				</AppText>
			</View>
			<FormAmountField
				control={control}
				name={`allocations.${index}`}
				label={`Amount for ${number}`}
				isLabelHidden
				currency={currency}
				trailing={null}
				className={isCompact ? undefined : 'mt-0.5 w-36'}
			/>
		</View>
	);
}
