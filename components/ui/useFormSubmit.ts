import { useEffect } from 'react';

import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useServices } from '@/context/AppContext';
import { useTask } from '@/hooks/useTask';

interface FormSubmit {
	isBusy: boolean;
	submitForm: () => void;
}

/** Validates `form`, then runs `onSave` as a task. A failure leaves the form's values in place. */
export function useFormSubmit<Values extends FieldValues, Input>(
	form: UseFormReturn<Values, unknown, Input>,
	onSave: (input: Input) => Promise<void>,
): FormSubmit {
	const { haptics } = useServices();
	const { isBusy, runTask } = useTask();

	// Some rules span two fields, and react-hook-form revalidates only the one that changed.
	const { isSubmitted } = useFormState({ control: form.control });
	useEffect(() => {
		if (!isSubmitted) return undefined;
		return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
	}, [form, isSubmitted]);

	const validateAndSave = form.handleSubmit(onSave, () => haptics.notifyError());
	return { isBusy, submitForm: () => runTask(validateAndSave) };
}
