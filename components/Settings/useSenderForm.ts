import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { useActions } from '@/context/AppContext';
import { senderFormSchema } from '@/domain/forms/textForms';
import type { SenderDetails } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';

export type SenderForm = UseFormReturn<z.infer<typeof senderFormSchema>>;

export function useSenderForm(): {
	form: SenderForm;
	handleSave: (details: SenderDetails) => Promise<void>;
} {
	const { saveSenderDetails } = useActions();
	const { senderName = '', paymentInstructions = '' } = useSettings();
	const showSavedToast = useSavedToast();
	const form = useForm({
		resolver: zodResolver(senderFormSchema),
		defaultValues: { senderName, paymentInstructions },
	});

	async function handleSave(details: SenderDetails): Promise<void> {
		await saveSenderDetails(details);
		showSavedToast('Details saved');
	}

	return { form, handleSave };
}
