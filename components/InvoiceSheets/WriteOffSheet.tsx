import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { describeArchiveEffects } from '@/components/InvoiceSheets/archiveEffects';
import { getSheetSubtitle, type InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { Banner } from '@/components/ui/Banner';
import { FormAmountField } from '@/components/ui/FormAmountField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioCard } from '@/components/ui/RadioCard';
import { useActions } from '@/context/AppContext';
import { formatAmountField } from '@/domain/forms/formSchema';
import { createWriteOffFormSchema } from '@/domain/forms/writeOffForm';
import { getOutstandingMinor, isSmallRemainder } from '@/domain/invoices/balance';
import { WRITE_OFF_REASON_LABELS, type WriteOffInput } from '@/domain/payments/writeOffs';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';

export function WriteOffSheet({ invoiceRecords, onClose }: InvoiceSheetProps): ReactNode {
	const { writeOffInvoice } = useActions();
	const showSavedToast = useSavedToast();
	const context = useQueryContext();
	const { formatter } = context;
	const { invoice } = invoiceRecords;
	const outstandingMinor = getOutstandingMinor(invoiceRecords);
	const outstandingText = formatAmountField(outstandingMinor, invoice.currency, context);
	const archiveEffects = describeArchiveEffects(invoiceRecords, context);

	const form = useForm({
		resolver: zodResolver(createWriteOffFormSchema(invoiceRecords, context)),
		defaultValues: {
			reason: 'discount' as const,
			amount: isSmallRemainder(outstandingMinor, invoice) ? outstandingText : '',
			note: '',
		},
	});
	const { control } = form;
	const reason = useWatch({ control, name: 'reason' });

	function selectReason(nextReason: WriteOffInput['reason']): void {
		form.setValue('reason', nextReason);
	}

	return (
		<FormSheet
			title='Write off'
			subtitle={getSheetSubtitle(invoiceRecords, formatter)}
			form={form}
			saveLabel='Save write-off'
			onSave={async (input) => showSavedToast('Write-off saved', await writeOffInvoice(input))}
			onClose={onClose}>
			<View role='radiogroup' aria-label='Reason' className='gap-2'>
				<RadioCard
					title={WRITE_OFF_REASON_LABELS.discount}
					subtitle='Lowers what the client owes'
					valueText='Any part'
					isSelected={reason === 'discount'}
					onPress={() => selectReason('discount')}
				/>
				<RadioCard
					title={WRITE_OFF_REASON_LABELS.bad_debt}
					subtitle='Archives the invoice'
					valueText={formatter.formatMoney(outstandingMinor, invoice.currency)}
					isSelected={reason === 'bad_debt'}
					onPress={() => selectReason('bad_debt')}
				/>
			</View>
			{reason === 'discount' && (
				<FormAmountField
					control={control}
					name='amount'
					label='Amount'
					hint="It doesn't count as money received"
					currency={invoice.currency}
					onNext={() => form.setFocus('note')}
				/>
			)}
			{reason === 'bad_debt' && !!archiveEffects && (
				<Banner icon='archive-outline' tone='warning' message={archiveEffects} />
			)}
			<FormTextField
				control={control}
				name='note'
				label='Note (optional)'
				placeholder='Only you see this'
			/>
		</FormSheet>
	);
}
