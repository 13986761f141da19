import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getDateInOneWeek, getDateShortcuts } from '@/components/InvoiceSheets/dateShortcuts';
import { getSheetSubtitle, type InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { FormAmountField } from '@/components/ui/FormAmountField';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { createPromiseFormSchema } from '@/domain/forms/promiseForm';
import { findOpenPromise } from '@/domain/promises/promiseState';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import { toDecimalText } from '@/utils/money';

export function PromiseSheet({ invoiceRecords, onClose }: InvoiceSheetProps): ReactNode {
	const { savePromise, clearPromise } = useActions();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const context = useQueryContext();
	const { today, locale, formatter } = context;
	const { id: invoiceId, currency } = invoiceRecords.invoice;
	const openPromise = findOpenPromise(invoiceRecords.promises);
	const promisedMinor = openPromise?.amountMinor;

	const form = useForm({
		resolver: zodResolver(createPromiseFormSchema(invoiceRecords, context)),
		defaultValues: {
			promisedDate: openPromise?.promisedDate ?? getDateInOneWeek(today),
			amount: promisedMinor ? toDecimalText(promisedMinor, currency, locale.decimalSeparator) : '',
			note: openPromise?.note ?? '',
		},
	});

	async function handleClear(): Promise<void> {
		showSavedToast('Promise cleared', await clearPromise(invoiceId));
		onClose();
	}

	return (
		<FormSheet
			title={openPromise ? 'Edit promise' : 'Record promise'}
			subtitle={getSheetSubtitle(invoiceRecords, formatter)}
			form={form}
			saveLabel='Save promise'
			onSave={async (input) => showSavedToast('Promise saved', await savePromise(input))}
			onClose={onClose}>
			<FormDateField
				control={form.control}
				name='promisedDate'
				label='Promised date'
				minimumDate={today}
				shortcuts={getDateShortcuts(today)}
			/>
			<FormAmountField
				control={form.control}
				name='amount'
				label='Amount (optional)'
				placeholder='The full balance'
				variant='text'
				currency={currency}
				onNext={() => form.setFocus('note')}
			/>
			<FormTextField
				control={form.control}
				name='note'
				label='Note (optional)'
				placeholder='Who promised, and how'
			/>
			{openPromise && (
				<TextButton label='Clear promise' color='danger' onPress={() => runTask(handleClear)} />
			)}
		</FormSheet>
	);
}
