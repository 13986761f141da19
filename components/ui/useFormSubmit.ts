import { useEffect } from 'react';

import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useServices } from '@/context/AppContext';
import { type Dialog, useShowDialog } from '@/context/DialogContext';
import { useTask } from '@/hooks/useTask';

/** Returns a question to ask before valid `input` is saved. Its choices can call `saveInput`. */
export type FindConfirmation<Input> = (
	input: Input,
	saveInput: (input: Input) => void,
) => Dialog | undefined;

interface FormSubmit {
	isBusy: boolean;
	submitForm: () => void;
}

/** Validates `form`, then runs `onSave` as a task. A failure leaves the form's values in place. */
export function useFormSubmit<Values extends FieldValues, Input>(
	form: UseFormReturn<Values, unknown, Input>,
	onSave: (input: Input) => Promise<void>,
	findConfirmation?: FindConfirmation<Input>,
): FormSubmit {
	const showDialog = useShowDialog();
	const { haptics } = useServices();
	const { isBusy, runTask } = useTask();

	// Some rules span two fields, and react-hook-form revalidates only the one that changed.
	const { isSubmitted } = useFormState({ control: form.control });
	useEffect(() => {
		if (!isSubmitted) return undefined;
		return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
	}, [form, isSubmitted]);

	async function confirmAndSave(input: Input): Promise<void> {
		const dialog = findConfirmation?.(input, (confirmedInput) =>
			runTask(() => onSave(confirmedInput)),
		);
		if (dialog) showDialog(dialog);
		else await onSave(input);
	}

	const validateAndSave = form.handleSubmit(confirmAndSave, () => haptics.notifyError());
	return { isBusy, submitForm: () => runTask(validateAndSave) };
}
