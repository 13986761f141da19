import type { ReactNode } from 'react';

import type { SenderForm } from '@/components/Settings/useSenderForm';
import { FormTextField } from '@/components/ui/FormTextField';

interface SenderFieldsProps {
	form: SenderForm;
}

export function SenderFields({ form }: SenderFieldsProps): ReactNode {
	return (
		<>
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
		</>
	);
}
