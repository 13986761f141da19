import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { AmountFields } from '@/components/InvoiceForm/AmountFields';
import { ClientField } from '@/components/InvoiceForm/ClientField';
import { DateFields } from '@/components/InvoiceForm/DateFields';
import { FirstReminderHint } from '@/components/InvoiceForm/FirstReminderHint';
import { useTermChoices } from '@/components/InvoiceForm/useTermChoices';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useActions } from '@/context/AppContext';
import { createInvoiceFormSchema, type InvoiceFormValues } from '@/domain/forms/invoiceForm';
import type { InvoiceInput } from '@/domain/invoices/invoiceValidation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';

interface InvoiceEditorProps {
	invoiceId: string;
	defaultValues: InvoiceFormValues;
	isNewInvoice?: boolean;
	isCurrencyLocked?: boolean;
	onSaved?: () => void;
}

export function InvoiceEditor({
	invoiceId,
	defaultValues,
	isNewInvoice = false,
	isCurrencyLocked = false,
	onSaved,
}: InvoiceEditorProps): ReactNode {
	const { saveInvoice } = useActions();
	const showSavedToast = useSavedToast();
	const schema = createInvoiceFormSchema(useRecords(), invoiceId, useQueryContext());
	const form = useForm({ resolver: zodResolver(schema), defaultValues });
	const { applyChoices, applyPaymentTerm } = useTermChoices(form, isNewInvoice);

	async function handleSave(input: InvoiceInput): Promise<void> {
		await saveInvoice(input);
		showSavedToast('Invoice saved');
	}

	return (
		<FormScreen
			title={isNewInvoice ? 'New invoice' : 'Edit invoice'}
			form={form}
			saveLabel='Save invoice'
			onSave={handleSave}
			onSaved={onSaved}>
			<ClientField form={form} onClientChange={applyChoices} />
			<FormTextField
				control={form.control}
				name='number'
				label='Invoice number'
				placeholder='As on the invoice you sent'
				variant='mono'
				autoCapitalize='characters'
				autoCorrect={false}
				onNext={() => form.setFocus('amount')}
			/>
			<AmountFields
				form={form}
				isCurrencyLocked={isCurrencyLocked}
				onCurrencyChange={(currency) => applyChoices({ currency })}
			/>
			<DateFields form={form} onDateChange={applyChoices} onTermChange={applyPaymentTerm} />
			{isNewInvoice && <FirstReminderHint form={form} />}
			<FormTextField
				control={form.control}
				name='reference'
				label='Reference or job (optional)'
				placeholder='PO number or job name'
				hint='Your client sees this in messages and statements.'
				onNext={() => form.setFocus('notes')}
			/>
			<FormTextField
				control={form.control}
				name='notes'
				label='Notes (optional)'
				placeholder='Only you see this'
				multiline
			/>
		</FormScreen>
	);
}
