import type { ReactNode } from 'react';

import { SenderFields } from '@/components/Settings/SenderFields';
import { useSenderForm } from '@/components/Settings/useSenderForm';
import { FormSheet } from '@/components/ui/FormSheet';

interface SenderSheetProps {
	onClose: () => void;
}

export function SenderSheet({ onClose }: SenderSheetProps): ReactNode {
	const { form, handleSave } = useSenderForm();
	return (
		<FormSheet
			title='Your details'
			subtitle='Enter them once. You can change them in Settings.'
			form={form}
			saveLabel='Save details'
			onSave={handleSave}
			onClose={onClose}>
			<SenderFields form={form} />
		</FormSheet>
	);
}
