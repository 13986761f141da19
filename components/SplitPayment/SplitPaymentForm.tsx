import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';

import { buildEarlyDateDialog } from '@/components/InvoiceSheets/paymentDialogs';
import { AllocationRow } from '@/components/SplitPayment/AllocationRow';
import { UnassignedAmount } from '@/components/SplitPayment/UnassignedAmount';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { useAmountFieldProps } from '@/components/ui/useAmountFieldProps';
import { useActions } from '@/context/AppContext';
import type { Dialog } from '@/context/DialogContext';
import { createSplitPaymentFormSchema, resolveSplit } from '@/domain/forms/splitPaymentForm';
import { isBeforeIssueDate } from '@/domain/payments/payments';
import type { PayableInvoices, SplitPaymentInput } from '@/domain/payments/splitPayments';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';

interface SplitPaymentFormProps {
	clientName: string;
	/** One per currency. They follow the records, so a currency can disappear while the form is open. */
	payables: PayableInvoices[];
	initialCurrency: string;
}

export function SplitPaymentForm({
	clientName,
	payables,
	initialCurrency,
}: SplitPaymentFormProps): ReactNode {
	const { logSplitPayment } = useActions();
	const showSavedToast = useSavedToast();
	const context = useQueryContext();
	const [currency, setCurrency] = useState(initialCurrency);
	const amountFieldProps = useAmountFieldProps(currency);
	const payable = payables.find((entry) => entry.currency === currency) ?? {
		currency,
		balances: [],
	};
	const form = useForm({
		resolver: zodResolver(createSplitPaymentFormSchema(payable, context)),
		defaultValues: { amount: null, allocations: [], date: context.today, note: '' },
	});
	const { control } = form;
	const { isSubmitted } = useFormState({ control });
	const [amount, allocations] = useWatch({ control, name: ['amount', 'allocations'] });
	const split = resolveSplit({ amount, allocations }, payable, context);
	const firstInvalidAllocation = split.allocations.find(({ error }) => error);

	function findConfirmation(
		input: SplitPaymentInput,
		saveInput: (input: SplitPaymentInput) => void,
	): Dialog | undefined {
		const invoice = split.allocations.find(
			({ amountMinor, balance }) =>
				amountMinor > 0 && isBeforeIssueDate(input.date, balance.invoice),
		)?.balance.invoice;
		return (
			invoice &&
			buildEarlyDateDialog(input.date, invoice, context.formatter, () => saveInput(input))
		);
	}

	function handleAllocationChange(invoiceId: string, text: string): void {
		const otherAllocations = form
			.getValues('allocations')
			.filter((entry) => entry.invoiceId !== invoiceId);
		form.setValue('allocations', [...otherAllocations, { invoiceId, text }], { shouldDirty: true });
	}

	async function handleSave(input: SplitPaymentInput): Promise<void> {
		const invoiceCountText = context.formatter.formatCount(input.allocations.length, 'invoice');
		showSavedToast(`Payment logged on ${invoiceCountText}`, await logSplitPayment(input));
	}

	return (
		<FormScreen
			title='Log payment'
			form={form}
			summary={<UnassignedAmount unassignedMinor={split.unassignedMinor} currency={currency} />}
			saveLabel='Save payment'
			findConfirmation={findConfirmation}
			onSave={handleSave}>
			{payables.some((entry) => entry.currency !== currency) && (
				<ChoiceChips
					label='Currency'
					choices={payables.map((entry) => ({ value: entry.currency, label: entry.currency }))}
					value={currency}
					onChange={setCurrency}
				/>
			)}
			<Controller
				control={control}
				name='amount'
				render={({ field }) => (
					<TextField
						{...amountFieldProps}
						label='Amount received'
						hint={`From ${clientName}`}
						variant='largeAmount'
						inputRef={field.ref}
						value={split.total.text}
						error={isSubmitted ? split.total.error : undefined}
						onChangeText={field.onChange}
					/>
				)}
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
				<Controller
					control={control}
					name='allocations'
					render={({ field }) => (
						<RowGroup>
							{split.allocations.map((allocation) => (
								<AllocationRow
									key={allocation.balance.invoice.id}
									balance={allocation.balance}
									inputRef={allocation === firstInvalidAllocation ? field.ref : undefined}
									value={allocation.text}
									error={isSubmitted ? allocation.error : undefined}
									onChangeText={(text) =>
										handleAllocationChange(allocation.balance.invoice.id, text)
									}
								/>
							))}
						</RowGroup>
					)}
				/>
			</View>
		</FormScreen>
	);
}
