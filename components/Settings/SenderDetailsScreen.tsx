import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ExampleMessage } from '@/components/Templates/ExampleMessage';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useActions } from '@/context/AppContext';
import { senderFormSchema } from '@/domain/forms/textForms';
import { buildSenderExample } from '@/domain/messages/exampleMessages';
import type { SenderDetails } from '@/domain/settings/settings';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';

export function SenderDetailsScreen(): ReactNode {
	const { saveSenderDetails } = useActions();
	const records = useRecords();
	const context = useQueryContext();
	const { settings } = records;
	const showSavedToast = useSavedToast();
	const form = useForm({
		resolver: zodResolver(senderFormSchema),
		defaultValues: {
			senderName: settings.senderName ?? '',
			paymentInstructions: settings.paymentInstructions ?? '',
		},
	});
	const sender = useWatch({ control: form.control });

	async function handleSave(details: SenderDetails): Promise<void> {
		await saveSenderDetails(details);
		showSavedToast('Details saved');
	}

	return (
		<FormScreen title='Your details' form={form} saveLabel='Save details' onSave={handleSave}>
			<FormTextField
				control={form.control}
				name='senderName'
				label='Name to sign with (optional)'
				autoCapitalize='words'
				autoComplete='name'
				onNext={() => form.setFocus('paymentInstructions')}
			/>
			<FormTextField
				control={form.control}
				name='paymentInstructions'
				label='Payment instructions (optional)'
				placeholder='Bank details or a payment link'
				hint='Both appear in your messages and statements.'
				multiline
			/>
			<ExampleMessage text={buildSenderExample(records, sender, context)} />
		</FormScreen>
	);
}
