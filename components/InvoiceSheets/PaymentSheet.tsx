import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { getSheetSubtitle, type InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormAmountField } from '@/components/ui/FormAmountField';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useActions } from '@/context/AppContext';
import { createPaymentFormSchema } from '@/domain/forms/paymentForm';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { PaymentInput } from '@/domain/payments/payments';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { toDecimalText } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function PaymentSheet({ invoiceRecords, onClose }: InvoiceSheetProps): ReactNode {
	const { logPayment } = useActions();
	const showSavedToast = useSavedToast();
	const context = useQueryContext();
	const { today, locale, formatter } = context;
	const { currency } = invoiceRecords.invoice;
	const outstandingMinor = getOutstandingMinor(invoiceRecords);

	function buildAmountChoice(name: string, amountMinor: number): Choice<string> {
		return {
			value: toDecimalText(amountMinor, currency, locale.decimalSeparator),
			label: joinDetails(name, formatter.formatMoney(amountMinor, currency)),
		};
	}

	const fullAmount = buildAmountChoice('Full', outstandingMinor);
	const halfAmount = buildAmountChoice('Half', Math.ceil(outstandingMinor / 2));
	const form = useForm({
		resolver: zodResolver(createPaymentFormSchema(invoiceRecords, context)),
		defaultValues: { amount: fullAmount.value, date: today, note: '' },
	});
	const { control } = form;
	const amount = useWatch({ control, name: 'amount' });

	async function handleSave(input: PaymentInput): Promise<void> {
		const change = await logPayment(input);
		const isPaid = input.amountMinor === outstandingMinor;
		showSavedToast(isPaid ? 'Invoice paid' : 'Payment logged', change);
	}

	return (
		<FormSheet
			title='Log payment'
			subtitle={getSheetSubtitle(invoiceRecords, formatter)}
			form={form}
			saveLabel='Save payment'
			onSave={handleSave}
			onClose={onClose}>
			<FormAmountField
				control={control}
				name='amount'
				label='Amount'
				variant='largeAmount'
				currency={currency}
				onNext={() => form.setFocus('note')}
			/>
			<ChoiceChips
				label='Shortcuts'
				choices={[fullAmount, halfAmount]}
				value={amount}
				onChange={(text) =>
					form.setValue('amount', text, { shouldDirty: true, shouldValidate: true })
				}
			/>
			<FormDateField control={control} name='date' label='Date' maximumDate={today} />
			<FormTextField
				control={control}
				name='note'
				label='Method (optional)'
				placeholder='Bank transfer, cash…'
			/>
		</FormSheet>
	);
}
