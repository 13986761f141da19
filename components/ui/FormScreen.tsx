import type { ReactNode } from 'react';

import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FrozenContent } from '@/components/ui/FrozenContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { type FindConfirmation, useFormSubmit } from '@/components/ui/useFormSubmit';
import { closeScreen } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface FormScreenProps<Values extends FieldValues, Input> {
	title: string;
	form: UseFormReturn<Values, unknown, Input>;
	children: ReactNode;
	/** Stays visible above the save button. */
	summary?: ReactNode;
	saveLabel: string;
	findConfirmation?: FindConfirmation<Input>;
	onSave: (input: Input) => Promise<void>;
	/** Navigates after a successful save. The default returns to the previous screen. */
	onSaved?: () => void;
}

export function FormScreen<Values extends FieldValues, Input>({
	title,
	form,
	children,
	summary,
	saveLabel,
	findConfirmation,
	onSave,
	onSaved = closeScreen,
}: FormScreenProps<Values, Input>): ReactNode {
	const { isDirty } = useFormState({ control: form.control });
	const { allowNavigation } = useDiscardGuard(isDirty);

	async function handleSave(input: Input): Promise<void> {
		await onSave(input);
		allowNavigation();
		onSaved();
	}

	const { isBusy, submitForm } = useFormSubmit(form, handleSave, findConfirmation);
	// `useForm` renders twice before the first frame, and the first result is not needed.
	if (!form.formState.isReady) return null;

	return (
		<Screen
			header={<ScreenHeader title={title} />}
			isFooterGuardedOnMount
			footer={
				<>
					{summary}
					<Button label={saveLabel} isBusy={isBusy} onPress={submitForm} />
				</>
			}>
			<FrozenContent isFrozen={isBusy}>
				<ScrollContent>{children}</ScrollContent>
			</FrozenContent>
		</Screen>
	);
}
