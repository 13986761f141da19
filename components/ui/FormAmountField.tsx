import type { ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { useQueryContext } from '@/hooks/useAppState';
import { toDecimalText } from '@/utils/money';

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
	const { locale } = useQueryContext();
	return (
		<FormTextField
			variant='amount'
			inputMode='decimal'
			selectTextOnFocus
			placeholder={toDecimalText(0, currency, locale.decimalSeparator)}
			trailing={
				<AppText variant='label' color='textMuted'>
					{currency}
				</AppText>
			}
			{...fieldProps}
		/>
	);
}
