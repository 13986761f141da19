import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Control, Controller, useWatch } from 'react-hook-form';

import { InstalmentList } from '@/components/Invoice/InstalmentList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { parseAmountField } from '@/domain/forms/formSchema';
import type { PromiseValues } from '@/domain/forms/promiseForm';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { PLAN_INTERVAL_LABELS } from '@/domain/promises/instalments';
import { previewInstalments, type PromiseInput } from '@/domain/promises/promises';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext } from '@/hooks/useAppState';
import { PLAN_INTERVALS } from '@/types/records';

interface PlanFieldsProps {
	control: Control<PromiseValues, unknown, PromiseInput>;
	invoiceRecords: InvoiceRecords;
}

const INTERVAL_CHOICES = [
	{ value: null, label: 'Once' },
	...PLAN_INTERVALS.map((interval) => ({ value: interval, label: PLAN_INTERVAL_LABELS[interval] })),
];

/** The interval and the resulting instalments. Renders nothing unless the amount is part of the balance. */
export function PlanFields({ control, invoiceRecords }: PlanFieldsProps): ReactNode {
	const context = useQueryContext();
	const { id: invoiceId, currency } = invoiceRecords.invoice;
	const [promisedDate, amount, interval, isCorrection] = useWatch({
		control,
		name: ['promisedDate', 'amount', 'interval', 'isCorrection'],
	});
	const { amountMinor } = parseAmountField(amount, currency, context);
	if (amountMinor === 0 || (!interval && amountMinor >= getOutstandingMinor(invoiceRecords)))
		return null;

	const input = { invoiceId, promisedDate, amountMinor, isCorrection };
	const instalments = interval
		? previewInstalments(invoiceRecords, { ...input, interval }, context)
		: [];
	return (
		<>
			<View className='gap-1.5'>
				<AppText variant='caption' color='textMuted' aria-hidden>
					Repeat
				</AppText>
				<Controller
					control={control}
					name='interval'
					render={({ field: { value, onChange } }) => (
						<ChoiceChips
							label='Repeat'
							choices={INTERVAL_CHOICES}
							value={value}
							onChange={onChange}
						/>
					)}
				/>
			</View>
			{instalments.length > 0 && (
				<Card className='gap-1 px-4 pb-2 pt-3'>
					<AppText variant='caption' color='textMuted'>
						{context.formatter.formatCount(instalments.length, 'payment')} in all
					</AppText>
					<InstalmentList instalments={instalments} currency={currency} />
				</Card>
			)}
		</>
	);
}
