import type { ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { useAmountFieldProps } from '@/components/ui/useAmountFieldProps';

interface FormAmountFieldProps<Values extends FieldValues, Input> extends FormTextFieldProps<
	Values,
	Input
> {
	currency: string;
}

export function FormAmountField<Values extends FieldValues, Input>({
	currency,
	...fieldProps
}: FormAmountFieldProps<Values, Input>): ReactNode {
	return <FormTextField {...useAmountFieldProps(currency)} {...fieldProps} />;
}
