import type { ReactNode } from 'react';

import { useWatch } from 'react-hook-form';

import { SenderFields } from '@/components/Settings/SenderFields';
import { useSenderForm } from '@/components/Settings/useSenderForm';
import { ExampleMessage } from '@/components/Templates/ExampleMessage';
import { FormScreen } from '@/components/ui/FormScreen';
import { buildSenderExample } from '@/domain/messages/exampleMessages';
import { useQueryContext, useRecords } from '@/hooks/useAppState';

export function SenderDetailsScreen(): ReactNode {
	const records = useRecords();
	const context = useQueryContext();
	const { form, handleSave } = useSenderForm();
	const sender = useWatch({ control: form.control });

	return (
		<FormScreen title='Your details' form={form} saveLabel='Save details' onSave={handleSave}>
			<SenderFields form={form} />
			<ExampleMessage text={buildSenderExample(records, sender, context)} />
		</FormScreen>
	);
}
