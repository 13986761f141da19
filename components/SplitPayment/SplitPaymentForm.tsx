import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { AllocationRow } from '@/components/SplitPayment/AllocationRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormAmountField } from '@/components/ui/FormAmountField';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useActions } from '@/context/AppContext';
import {
	createSplitPaymentFormSchema,
	getFullPaymentValues,
	getAllocationTexts,
} from '@/domain/forms/splitPaymentForm';
import type { PayableInvoices, SplitPaymentInput } from '@/domain/payments/splitPayments';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';

interface SplitPaymentFormProps {
	clientName: string;
	/** One per currency. */
	payables: PayableInvoices[];
	initialPayable: PayableInvoices;
}

export function SplitPaymentForm({
	clientName,
	payables,
	initialPayable,
}: SplitPaymentFormProps): ReactNode {
	const { logSplitPayment } = useActions();
	const showSavedToast = useSavedToast();
	const context = useQueryContext();
	const [payable, setPayable] = useState(initialPayable);
	const form = useForm({
		resolver: zodResolver(createSplitPaymentFormSchema(payable, context)),
		defaultValues: { ...getFullPaymentValues(payable, context), date: context.today, note: '' },
	});
	const { control } = form;

	function handleCurrencyChange(nextPayable: PayableInvoices): void {
		if (nextPayable === payable) return;
		setPayable(nextPayable);
		const values = form.getValues();
		const isAmountEdited = values.amount !== getFullPaymentValues(payable, context).amount;
		const { amount } = isAmountEdited ? values : getFullPaymentValues(nextPayable, context);
		const allocations = getAllocationTexts(amount, nextPayable, context);
		form.reset({ ...values, amount, allocations }, { keepDefaultValues: true });
	}

	function handleAmountChange(amountText: string): void {
		form.setValue('allocations', getAllocationTexts(amountText, payable, context));
	}

	async function handleSave(input: SplitPaymentInput): Promise<void> {
		const change = await logSplitPayment(input);
		const invoiceCountText = context.formatter.formatCount(input.allocations.length, 'invoice');
		showSavedToast(`Payment logged on ${invoiceCountText}`, change);
	}

	return (
		<FormScreen title='Log payment' form={form} saveLabel='Save payment' onSave={handleSave}>
			{payables.length > 1 && (
				<ChoiceChips
					label='Currency'
					choices={payables.map((choice) => ({ value: choice, label: choice.currency }))}
					value={payable}
					onChange={handleCurrencyChange}
				/>
			)}
			<FormAmountField
				control={control}
				name='amount'
				label='Amount received'
				hint={`From ${clientName}`}
				variant='largeAmount'
				currency={payable.currency}
				onChangeText={handleAmountChange}
			/>
			<FormDateField control={control} name='date' label='Date' maximumDate={context.today} />
			<FormTextField
				control={control}
				name='note'
				label='Method (optional)'
				placeholder='Bank transfer, cash…'
			/>
			<View>
				<SectionHeader title='Split, oldest invoice first' />
				<RowGroup>
					{payable.balances.map((balance, index) => (
						<AllocationRow
							key={balance.invoice.id}
							control={control}
							index={index}
							balance={balance}
						/>
					))}
				</RowGroup>
			</View>
		</FormScreen>
	);
}
