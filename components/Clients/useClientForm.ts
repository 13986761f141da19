import { useState } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useActions, useServices } from '@/context/AppContext';
import type { ClientInput } from '@/domain/clients/clients';
import { type ClientFormValues, createClientFormSchema } from '@/domain/forms/clientForm';
import { useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import type { Client } from '@/types/records';

export type ClientForm = UseFormReturn<ClientFormValues, unknown, ClientInput>;

/** Without `client`, the form adds one. */
export function useClientForm(client?: Client): {
	form: ClientForm;
	handleSave: (input: ClientInput) => Promise<void>;
} {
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
			language: client?.language ?? '',
			contactNote: client?.contactNote ?? '',
		},
	});

	async function handleSave(input: ClientInput): Promise<void> {
		await saveClient(input);
		showSavedToast('Client saved');
	}

	return { form, handleSave };
}
