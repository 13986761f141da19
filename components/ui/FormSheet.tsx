import type { ReactNode } from 'react';

import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { type FindConfirmation, useFormSubmit } from '@/components/ui/useFormSubmit';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface FormSheetProps<Values extends FieldValues, Input> {
	title: string;
	subtitle?: string;
	form: UseFormReturn<Values, unknown, Input>;
	children: ReactNode;
	saveLabel: string;
	findConfirmation?: FindConfirmation<Input>;
	/** The sheet closes when this resolves. */
	onSave: (input: Input) => Promise<void>;
	onClose: () => void;
}

export function FormSheet<Values extends FieldValues, Input>({
	form,
	saveLabel,
	findConfirmation,
	onSave,
	onClose,
	...sheetProps
}: FormSheetProps<Values, Input>): ReactNode {
	const { isDirty } = useFormState({ control: form.control });
	const { confirmDiscard } = useDiscardGuard(isDirty);
	const { isBusy, submitForm } = useFormSubmit(
		form,
		(input) => onSave(input).then(onClose),
		findConfirmation,
	);
	// `useForm` renders twice before the first frame, and the first result is not needed.
	if (!form.formState.isReady) return null;

	return (
		<Sheet
			{...sheetProps}
			isSaving={isBusy}
			canSwipeToClose={!isDirty}
			onClose={() => confirmDiscard(onClose)}
			footer={<Button label={saveLabel} isBusy={isBusy} onPress={submitForm} />}
		/>
	);
}
