import type { ReactNode } from 'react';

import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

/** Binds a control to a string field of a form. */
export interface FormFieldProps<Values extends FieldValues, Input> {
	control: Control<Values, unknown, Input>;
	name: FieldPathByValue<Values, string>;
}

export interface FormTextFieldProps<Values extends FieldValues, Input>
	extends FormFieldProps<Values, Input>, TextFieldProps {
	/** Called by the Return key, to focus the next field. */
	onNext?: () => void;
}

export function FormTextField<Values extends FieldValues, Input>({
	control,
	name,
	onNext,
	...fieldProps
}: FormTextFieldProps<Values, Input>): ReactNode {
	return (
		<Controller
			control={control}
			name={name}
			render={({ field, fieldState }) => (
				<TextField
					returnKeyType={onNext && 'next'}
					submitBehavior={onNext && 'submit'}
					onSubmitEditing={onNext}
					{...fieldProps}
					inputRef={field.ref}
					value={field.value}
					error={fieldState.error?.message}
					onChangeText={field.onChange}
				/>
			)}
		/>
	);
}
