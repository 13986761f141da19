import type { ReactNode } from 'react';

import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFormSubmit } from '@/components/ui/useFormSubmit';
import { closeScreen } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface FormScreenProps<Values extends FieldValues, Input> {
	title: string;
	form: UseFormReturn<Values, unknown, Input>;
	children: ReactNode;
	saveLabel: string;
	onSave: (input: Input) => Promise<void>;
	/** Navigates after a successful save. The default returns to the previous screen. */
	onSaved?: () => void;
}

export function FormScreen<Values extends FieldValues, Input>({
	title,
	form,
	children,
	saveLabel,
	onSave,
	onSaved = closeScreen,
}: FormScreenProps<Values, Input>): ReactNode {
	const { isDirty } = useFormState({ control: form.control });
	const { allowNavigation } = useDiscardGuard(isDirty);
	const { isBusy, submitForm } = useFormSubmit(form, async (input) => {
		await onSave(input);
		allowNavigation();
		onSaved();
	});
	return (
		<Screen
			header={<ScreenHeader title={title} />}
			isFooterGuardedOnMount
			footer={<Button label={saveLabel} isBusy={isBusy} onPress={submitForm} />}>
			<ScrollContent>{children}</ScrollContent>
		</Screen>
	);
}
