import type { ReactNode } from 'react';

import { Controller } from 'react-hook-form';

import { ContactFields } from '@/components/Clients/ContactFields';
import { useClientForm } from '@/components/Clients/useClientForm';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { getDefaultLanguage, LANGUAGE_LABELS, LANGUAGE_OPTIONS } from '@/domain/messages/languages';
import { useQueryContext } from '@/hooks/useAppState';
import type { Client } from '@/types/records';

interface ClientSheetProps {
	/** Undefined to add a client. */
	client?: Client;
	onClose: () => void;
}

export function ClientSheet({ client, onClose }: ClientSheetProps): ReactNode {
	const { form, handleSave } = useClientForm(client);
	const { control } = form;
	const defaultLanguage = getDefaultLanguage(useQueryContext().locale);
	const languageOptions = [
		{ value: '', label: `Default (${LANGUAGE_LABELS[defaultLanguage]})` },
		...LANGUAGE_OPTIONS,
	];

	return (
		<FormSheet
			title={client ? 'Edit client' : 'New client'}
			subtitle='With an email or phone, drafts open already addressed.'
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
				onNext={() => form.setFocus('email')}
			/>
			<ContactFields form={form} onNext={() => form.setFocus('contactNote')} />
			<Controller
				control={control}
				name='language'
				render={({ field }) => (
					<SelectField
						label='Message language'
						options={languageOptions}
						value={field.value}
						onChange={field.onChange}
					/>
				)}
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
