import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { PAUSE_ICONS } from '@/components/Invoice/invoiceAppearance';
import {
	getDateInOneWeek,
	getPromiseDateShortcuts,
} from '@/components/InvoiceSheets/dateShortcuts';
import { getSheetSubtitle, type InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { PlanFields } from '@/components/InvoiceSheets/PlanFields';
import { Banner } from '@/components/ui/Banner';
import { FormAmountField } from '@/components/ui/FormAmountField';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { describePause, findActivePause } from '@/domain/followUp/pauseState';
import { formatAmountField } from '@/domain/forms/formSchema';
import { createPromiseFormSchema } from '@/domain/forms/promiseForm';
import {
	findEditedPromise,
	getMinimumPromisedDate,
	type PromiseInput,
} from '@/domain/promises/promises';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface PromiseSheetProps extends InvoiceSheetProps {
	/** Edits the broken promise. The default records a new one after it. */
	isCorrection?: boolean;
}

export function PromiseSheet({
	invoiceRecords,
	isCorrection,
	onClose,
}: PromiseSheetProps): ReactNode {
	const { savePromise, clearPromise } = useActions();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const context = useQueryContext();
	const { today, formatter } = context;
	const { id: invoiceId, currency } = invoiceRecords.invoice;
	const pause = findActivePause(invoiceRecords.invoice, today);
	const promise = findEditedPromise(invoiceRecords, isCorrection);
	const promisedMinor = promise?.amountMinor;

	const form = useForm({
		resolver: zodResolver(createPromiseFormSchema(invoiceRecords, context)),
		defaultValues: {
			promisedDate: promise?.promisedDate ?? getDateInOneWeek(today),
			amount: promisedMinor ? formatAmountField(promisedMinor, currency, context) : '',
			interval: promise?.plan?.interval ?? null,
			note: promise?.note ?? '',
			isCorrection,
		},
	});

	async function handleSave(input: PromiseInput): Promise<void> {
		showSavedToast(input.interval ? 'Plan saved' : 'Promise saved', await savePromise(input));
	}

	async function handleClear(): Promise<void> {
		showSavedToast('Promise cleared', await clearPromise(invoiceId));
		onClose();
	}

	return (
		<FormSheet
			title={promise ? 'Edit promise' : 'Record promise'}
			subtitle={getSheetSubtitle(invoiceRecords, formatter)}
			form={form}
			saveLabel='Save promise'
			onSave={handleSave}
			onClose={onClose}>
			{pause && (
				<Banner
					icon={PAUSE_ICONS[pause.reason]}
					tone='warning'
					message={`${describePause(pause, formatter)}. Saving a promise ends this pause.`}
				/>
			)}
			<FormDateField
				control={form.control}
				name='promisedDate'
				label='Promised date'
				minimumDate={getMinimumPromisedDate(promise, today)}
				shortcuts={getPromiseDateShortcuts(today)}
			/>
			<FormAmountField
				control={form.control}
				name='amount'
				label='Amount (optional)'
				placeholder='The full balance'
				hint={promise?.plan ? undefined : 'Part of the balance can repeat as a payment plan'}
				variant='text'
				currency={currency}
				onNext={() => form.setFocus('note')}
			/>
			<PlanFields control={form.control} invoiceRecords={invoiceRecords} />
			<FormTextField
				control={form.control}
				name='note'
				label='Note (optional)'
				placeholder='Who promised, and how'
			/>
			{promise && (
				<TextButton label='Clear promise' color='danger' onPress={() => runTask(handleClear)} />
			)}
		</FormSheet>
	);
}
