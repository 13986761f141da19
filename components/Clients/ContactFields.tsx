import type { ReactNode } from 'react';

import type { ClientForm } from '@/components/Clients/useClientForm';
import { FormTextField } from '@/components/ui/FormTextField';

interface ContactFieldsProps {
	form: ClientForm;
	/** Called by the Return key of the last field. */
	onNext?: () => void;
}

export function ContactFields({ form, onNext }: ContactFieldsProps): ReactNode {
	const { control } = form;
	return (
		<>
			<FormTextField
				control={control}
				name='email'
				label='Email (optional)'
				hint='Separate several with a comma or a space.'
				inputMode='email'
				autoCapitalize='none'
				autoCorrect={false}
				onNext={() => form.setFocus('phone')}
			/>
			<FormTextField
				control={control}
				name='phone'
				label='Phone (optional)'
				placeholder='With the country code if abroad'
				inputMode='tel'
				onNext={() => form.setFocus('greetingName')}
			/>
			<FormTextField
				control={control}
				name='greetingName'
				label='Greeting name (optional)'
				placeholder='Follows “Hello” in messages'
				autoCapitalize='words'
				autoCorrect={false}
				onNext={onNext}
			/>
		</>
	);
}
