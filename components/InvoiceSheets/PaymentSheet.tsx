import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { getSheetSubtitle, type InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import {
	buildEarlyDateDialog,
	buildFreeLimitDialog,
} from '@/components/InvoiceSheets/paymentDialogs';
import { Card } from '@/components/ui/Card';
import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormAmountField } from '@/components/ui/FormAmountField';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActions } from '@/context/AppContext';
import type { Dialog } from '@/context/DialogContext';
import { formatAmountField, parseAmountField } from '@/domain/forms/formSchema';
import { createPaymentFormSchema } from '@/domain/forms/paymentForm';
import { getOutstandingMinor, isSmallRemainder } from '@/domain/invoices/balance';
import { isBeforeIssueDate, type PaymentEdit, removePayment } from '@/domain/payments/payments';
import { findRemainderWriteOff } from '@/domain/payments/writeOffs';
import {
	findLatestPromise,
	findUnpaidPromise,
	getExpectedPaymentMinor,
} from '@/domain/promises/promiseState';
import { getInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext } from '@/hooks/useAppState';
import { useCanActivateInvoice } from '@/hooks/useCanActivateInvoice';
import { useSavedToast } from '@/hooks/useSavedToast';
import { joinDetails } from '@/utils/text';

interface PaymentSheetProps extends InvoiceSheetProps {
	/** The payment to edit. The default logs a new one. */
	paymentId?: string;
}

type SheetInput = Omit<PaymentEdit, 'paymentId'>;

function describeLoggedPayment(before: InvoiceRecords, after: InvoiceRecords): string {
	if (after.invoice.status === 'paid') return 'Invoice paid';
	const isPromiseKept =
		findUnpaidPromise(before) && findLatestPromise(after.promises)?.state === 'kept';
	return isPromiseKept ? 'Promise kept' : 'Payment logged';
}

export function PaymentSheet({ invoiceRecords, paymentId, onClose }: PaymentSheetProps): ReactNode {
	const { logPayment, editPayment } = useActions();
	const showSavedToast = useSavedToast();
	const canActivateInvoice = useCanActivateInvoice();
	const context = useQueryContext();
	const { today, formatter } = context;
	const { invoice } = invoiceRecords;
	const { currency } = invoice;
	const payment = invoiceRecords.payments.find(({ id }) => id === paymentId);
	const remainderWriteOff = payment && findRemainderWriteOff(invoiceRecords, payment.id);
	const otherRecords = payment ? removePayment(invoiceRecords, payment.id) : invoiceRecords;
	const payableMinor = getOutstandingMinor(otherRecords);
	const initialMinor = payment?.amountMinor ?? getExpectedPaymentMinor(invoiceRecords, today);

	const form = useForm({
		resolver: zodResolver(createPaymentFormSchema(otherRecords, context)),
		defaultValues: {
			amount: formatAmountField(initialMinor, currency, context),
			date: payment?.date ?? today,
			note: payment?.note ?? '',
			shouldWriteOffRemainder: remainderWriteOff !== undefined,
		},
	});
	const { control } = form;
	const amount = useWatch({ control, name: 'amount' });
	const { amountMinor } = parseAmountField(amount, currency, context);
	const remainderMinor = payableMinor - amountMinor;
	const canWriteOff = amountMinor > 0 && isSmallRemainder(remainderMinor, invoice);
	const hasShortcuts = !payment && !canWriteOff && initialMinor < payableMinor;

	function buildAmountChoice(name: string, choiceMinor: number): Choice<string> {
		return {
			value: formatAmountField(choiceMinor, currency, context),
			label: joinDetails(name, formatter.formatMoney(choiceMinor, currency)),
		};
	}

	function findConfirmation(
		input: SheetInput,
		saveInput: (input: SheetInput) => void,
	): Dialog | undefined {
		const isPaid = remainderMinor === 0 || (canWriteOff && input.shouldWriteOffRemainder);
		if (invoice.status === 'paid' && !isPaid && !canActivateInvoice) {
			const title = `Leave ${formatter.formatMoney(remainderMinor, currency)} outstanding?`;
			return buildFreeLimitDialog(title, 'Save and archive', () =>
				saveInput({ ...input, shouldArchive: true }),
			);
		}
		if (input.date === payment?.date || !isBeforeIssueDate(input.date, invoice)) return undefined;
		return buildEarlyDateDialog(input.date, invoice, formatter, () => saveInput(input));
	}

	async function handleSave(input: SheetInput): Promise<void> {
		if (paymentId) {
			showSavedToast('Payment updated', await editPayment({ ...input, paymentId }));
			return;
		}
		const change = await logPayment(input);
		const nextRecords = getInvoiceRecords(change.after, invoice.id);
		showSavedToast(describeLoggedPayment(invoiceRecords, nextRecords), change);
	}

	return (
		<FormSheet
			title={paymentId ? 'Edit payment' : 'Log payment'}
			subtitle={getSheetSubtitle(invoiceRecords, formatter)}
			form={form}
			saveLabel='Save payment'
			findConfirmation={findConfirmation}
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
			{hasShortcuts && (
				<ChoiceChips
					label='Shortcuts'
					choices={[
						buildAmountChoice('Promised', initialMinor),
						buildAmountChoice('Full', payableMinor),
					]}
					value={amount}
					onChange={(text) => form.setValue('amount', text, { shouldDirty: true })}
				/>
			)}
			{canWriteOff && (
				<Card className='px-4'>
					<Controller
						control={control}
						name='shouldWriteOffRemainder'
						render={({ field: { value = false, onChange } }) => (
							<SwitchRow
								title={`Write off the last ${formatter.formatMoney(remainderMinor, currency)}`}
								subtitle='For a bank fee or discount. Closes the invoice.'
								value={value}
								onChange={onChange}
							/>
						)}
					/>
				</Card>
			)}
			<FormDateField
				control={control}
				name='date'
				label='Date'
				hint={payment?.isDateEstimated ? 'An estimate: the imported file gave no date' : undefined}
				maximumDate={today}
			/>
			<FormTextField
				control={control}
				name='note'
				label='Method (optional)'
				placeholder='Bank transfer, cash…'
			/>
		</FormSheet>
	);
}
