import type { ReactNode } from 'react';

import { Controller, type FieldValues } from 'react-hook-form';

import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField, type DateFieldProps } from '@/components/ui/DateField';
import type { FormFieldProps } from '@/components/ui/FormTextField';
import type { IsoDate } from '@/types/records';

interface FormDateFieldProps<Values extends FieldValues, Input>
	extends FormFieldProps<Values, Input>, Omit<DateFieldProps, 'value' | 'onChange'> {
	/** Shown as chips below the field. */
	shortcuts?: Choice<IsoDate>[];
}

export function FormDateField<Values extends FieldValues, Input>({
	control,
	name,
	shortcuts,
	...fieldProps
}: FormDateFieldProps<Values, Input>): ReactNode {
	return (
		<Controller
			control={control}
			name={name}
			render={({ field: { value, onChange, ref }, fieldState: { error } }) => (
				<>
					<DateField
						{...fieldProps}
						value={value}
						error={error?.message}
						frameRef={ref}
						onChange={onChange}
					/>
					{shortcuts && (
						<ChoiceChips label='Shortcuts' choices={shortcuts} value={value} onChange={onChange} />
					)}
				</>
			)}
		/>
	);
}
