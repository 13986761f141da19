import type { FieldValues, UseFormReturn } from 'react-hook-form';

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
	const validateAndSave = form.handleSubmit(onSave, () => haptics.notifyError());
	return { isBusy, submitForm: () => runTask(validateAndSave) };
}
