import { type ReactNode, useState } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useActions, useServices } from '@/context/AppContext';
import type { ClientInput } from '@/domain/clients/clients';
import { createClientFormSchema } from '@/domain/forms/textForms';
import { useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import type { Client } from '@/types/records';

interface ClientSheetProps {
	/** Undefined to add a client. */
	client?: Client;
	onClose: () => void;
}

export function ClientSheet({ client, onClose }: ClientSheetProps): ReactNode {
	const { saveClient } = useActions();
	const showSavedToast = useSavedToast();
	const [newClientId] = useState(useServices().createId);
	const form = useForm({
		resolver: zodResolver(createClientFormSchema(useRecords())),
		defaultValues: {
			id: client?.id ?? newClientId,
			name: client?.name ?? '',
			greetingName: client?.greetingName ?? '',
			email: client?.email ?? '',
			phone: client?.phone ?? '',
			contactNote: client?.contactNote ?? '',
		},
	});
	const { control } = form;

	async function handleSave(input: ClientInput): Promise<void> {
		await saveClient(input);
		showSavedToast('Client saved');
	}

	return (
		<FormSheet
			title={client ? 'Edit client' : 'New client'}
			subtitle='An email or phone gives you one-tap drafts.'
			form={form}
			saveLabel='Save client'
			onSave={handleSave}
			onClose={onClose}>
			<FormTextField
				control={control}
				name='name'
				label='Name'
				autoCapitalize='words'
				autoCorrect={false}
				onNext={() => form.setFocus('greetingName')}
			/>
			<FormTextField
				control={control}
				name='greetingName'
				label='Greeting name (optional)'
				placeholder='Follows “Hello” in messages'
				autoCapitalize='words'
				autoCorrect={false}
				onNext={() => form.setFocus('email')}
			/>
			<FormTextField
				control={control}
				name='email'
				label='Email (optional)'
				inputMode='email'
				autoCapitalize='none'
				autoCorrect={false}
				onNext={() => form.setFocus('phone')}
			/>
			<FormTextField
				control={control}
				name='phone'
				label='Phone (optional)'
				placeholder='With + and the country code'
				inputMode='tel'
				onNext={() => form.setFocus('contactNote')}
			/>
			<FormTextField
				control={control}
				name='contactNote'
				label='Contact note (optional)'
				placeholder='Only you see this'
				multiline
			/>
		</FormSheet>
	);
}
