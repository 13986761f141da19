import type { ReactNode } from 'react';

import { ContactFields } from '@/components/Clients/ContactFields';
import { useClientForm } from '@/components/Clients/useClientForm';
import { FormSheet } from '@/components/ui/FormSheet';
import type { Client } from '@/types/records';

interface RecipientSheetProps {
	client: Client;
	onClose: () => void;
}

export function RecipientSheet({ client, onClose }: RecipientSheetProps): ReactNode {
	const { form, handleSave } = useClientForm(client);
	return (
		<FormSheet
			title='Recipient'
			subtitle={`Saved with ${client.name}`}
			form={form}
			saveLabel='Save recipient'
			onSave={handleSave}
			onClose={onClose}>
			<ContactFields form={form} />
		</FormSheet>
	);
}
