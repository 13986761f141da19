import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Controller, useWatch } from 'react-hook-form';

import type { InvoiceFormProps } from '@/components/InvoiceForm/invoiceFormProps';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import { sortClientsByName } from '@/domain/clients/clientSummaries';
import { useRecords } from '@/hooks/useAppState';

export function ClientField({ form }: InvoiceFormProps): ReactNode {
	const { control } = form;
	const { clients } = useRecords();
	const isNewClient = useWatch({ control, name: 'isNewClient' });
	const options = sortClientsByName(clients).map(({ id, name }) => ({ value: id, label: name }));

	return (
		<View>
			{isNewClient ? (
				<FormTextField
					control={control}
					name='clientName'
					label='Client name'
					placeholder='Who owes you?'
					autoCapitalize='words'
					autoCorrect={false}
					autoFocus
					onNext={() => form.setFocus('number')}
				/>
			) : (
				<Controller
					control={control}
					name='clientId'
					render={({ field, fieldState }) => (
						<SelectField
							label='Client'
							options={options}
							value={field.value}
							error={fieldState.error?.message}
							onChange={field.onChange}
						/>
					)}
				/>
			)}
			{clients.length > 0 && (
				<TextButton
					label={isNewClient ? 'Existing client' : 'New client'}
					icon={isNewClient ? 'account-outline' : 'plus'}
					className='-mb-2 self-start'
					onPress={() => form.setValue('isNewClient', !isNewClient)}
				/>
			)}
		</View>
	);
}
