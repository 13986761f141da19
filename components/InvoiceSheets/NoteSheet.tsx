import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useActions } from '@/context/AppContext';
import { noteFormSchema } from '@/domain/forms/textForms';
import { useSavedToast } from '@/hooks/useSavedToast';

export function NoteSheet({ invoiceRecords: { invoice }, onClose }: InvoiceSheetProps): ReactNode {
	const { addNote } = useActions();
	const showSavedToast = useSavedToast();
	const form = useForm({
		resolver: zodResolver(noteFormSchema),
		defaultValues: { invoiceId: invoice.id, text: '' },
	});

	return (
		<FormSheet
			title='Add note'
			subtitle={`For the history of ${invoice.number}. Only you see it.`}
			form={form}
			saveLabel='Save note'
			onSave={async (input) => showSavedToast('Note added', await addNote(input))}
			onClose={onClose}>
			<FormTextField
				control={form.control}
				name='text'
				label='Note'
				placeholder='Called, left a message…'
				multiline
			/>
		</FormSheet>
	);
}
