import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { PAUSE_ICONS } from '@/components/Invoice/invoiceAppearance';
import { getDateInOneWeek, getDateShortcuts } from '@/components/InvoiceSheets/dateShortcuts';
import type { InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useActions } from '@/context/AppContext';
import { PAUSE_REASON_LABELS, findActivePause } from '@/domain/followUp/pauseState';
import { createPauseFormSchema } from '@/domain/forms/pauseForm';
import { describeRemainingPromise, findOpenPromise } from '@/domain/promises/promiseState';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { PAUSE_REASONS } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';

const REASON_CHOICES = PAUSE_REASONS.map((reason) => ({
	value: reason,
	label: PAUSE_REASON_LABELS[reason],
	icon: PAUSE_ICONS[reason],
}));

export function PauseSheet({ invoiceRecords, onClose }: InvoiceSheetProps): ReactNode {
	const { pauseInvoice } = useActions();
	const showSavedToast = useSavedToast();
	const context = useQueryContext();
	const { today } = context;
	const { invoice, promises } = invoiceRecords;
	const promise = findOpenPromise(promises);
	const pause = findActivePause(invoice, today);
	const form = useForm({
		resolver: zodResolver(createPauseFormSchema(today)),
		defaultValues: {
			invoiceId: invoice.id,
			reason: pause?.reason ?? 'snoozed',
			resumeDate: pause?.resumeDate ?? getDateInOneWeek(today),
			note: pause?.note ?? '',
		},
	});

	return (
		<FormSheet
			title='Pause follow-ups'
			subtitle='It stays in your totals and keeps its step.'
			form={form}
			saveLabel='Save pause'
			onSave={async (input) => showSavedToast('Follow-ups paused', await pauseInvoice(input))}
			onClose={onClose}>
			{promise && (
				<Banner
					icon='handshake-outline'
					tone='warning'
					message={`${describeRemainingPromise(invoiceRecords, promise, context)}. Pausing clears this promise.`}
				/>
			)}
			<Controller
				control={form.control}
				name='reason'
				render={({ field: { value, onChange } }) => (
					<ChoiceChips label='Reason' choices={REASON_CHOICES} value={value} onChange={onChange} />
				)}
			/>
			<FormDateField
				control={form.control}
				name='resumeDate'
				label='Until'
				minimumDate={addCalendarDays(today, 1)}
				shortcuts={getDateShortcuts(today)}
			/>
			<FormTextField
				control={form.control}
				name='note'
				label='Note (optional)'
				placeholder="What you're waiting for"
			/>
		</FormSheet>
	);
}
