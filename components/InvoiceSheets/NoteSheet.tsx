import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { noteFormSchema } from '@/domain/forms/textForms';
import type { NoteInput } from '@/domain/history/notes';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface NoteSheetProps extends InvoiceSheetProps {
	/** The note to edit. The default adds a new one. */
	eventId?: string;
}

export function NoteSheet({ invoiceRecords, eventId, onClose }: NoteSheetProps): ReactNode {
	const { addNote, editNote, deleteNote } = useActions();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const { invoice, events } = invoiceRecords;
	const note = events.find(({ id }) => id === eventId);
	const form = useForm({
		resolver: zodResolver(noteFormSchema),
		defaultValues: { invoiceId: invoice.id, text: note?.summary ?? '' },
	});

	async function handleSave(input: NoteInput): Promise<void> {
		if (eventId) showSavedToast('Note updated', await editNote({ ...input, eventId }));
		else showSavedToast('Note added', await addNote(input));
	}

	async function handleDelete(noteId: string): Promise<void> {
		showSavedToast('Note deleted', await deleteNote({ invoiceId: invoice.id, eventId: noteId }));
		onClose();
	}

	return (
		<FormSheet
			title={eventId ? 'Edit note' : 'Add note'}
			subtitle={`For the history of ${invoice.number}. Only you see it.`}
			form={form}
			saveLabel='Save note'
			onSave={handleSave}
			onClose={onClose}>
			<FormTextField
				control={form.control}
				name='text'
				label='Note'
				placeholder='Called, left a message…'
				multiline
			/>
			{note && (
				<TextButton
					label='Delete note'
					color='danger'
					onPress={() => runTask(() => handleDelete(note.id))}
				/>
			)}
		</FormSheet>
	);
}
