import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useController, useWatch } from 'react-hook-form';

import type { InvoiceFormProps } from '@/components/InvoiceForm/invoiceFormProps';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { sortClientsByName } from '@/domain/clients/clientSummaries';
import { useRecords } from '@/hooks/useAppState';

interface ClientFieldProps extends InvoiceFormProps {
	onClientChange: () => void;
}

export function ClientField({ form, onClientChange }: ClientFieldProps): ReactNode {
	const { control } = form;
	const { clients } = useRecords();
	const isNewClient = useWatch({ control, name: 'isNewClient' });
	// Both register at mount, because the form finds its first error in order of registration.
	const clientId = useController({ control, name: 'clientId' });
	const clientName = useController({ control, name: 'clientName' });
	const options = sortClientsByName(clients).map(({ id, name }) => ({ value: id, label: name }));

	function handleClientSelect(selectedId: string): void {
		clientId.field.onChange(selectedId);
		onClientChange();
	}

	function handleNewClientToggle(): void {
		form.setValue('isNewClient', !isNewClient);
		onClientChange();
	}

	return (
		<View>
			{isNewClient ? (
				<TextField
					label='Client name'
					placeholder='Who owes you?'
					autoCapitalize='words'
					autoCorrect={false}
					autoFocus
					returnKeyType='next'
					submitBehavior='submit'
					value={clientName.field.value}
					error={clientName.fieldState.error?.message}
					inputRef={clientName.field.ref}
					onChangeText={clientName.field.onChange}
					onSubmitEditing={() => form.setFocus('number')}
				/>
			) : (
				<SelectField
					label='Client'
					options={options}
					value={clientId.field.value}
					error={clientId.fieldState.error?.message}
					frameRef={clientId.field.ref}
					onChange={handleClientSelect}
				/>
			)}
			{clients.length > 0 && (
				<TextButton
					label={isNewClient ? 'Existing client' : 'New client'}
					icon={isNewClient ? 'account-outline' : 'plus'}
					className='-mb-2 self-start'
					onPress={handleNewClientToggle}
				/>
			)}
		</View>
	);
}
