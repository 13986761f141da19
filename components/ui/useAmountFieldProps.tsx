import { AppText } from '@/components/ui/AppText';
import type { TextFieldProps } from '@/components/ui/TextField';
import { formatAmountField } from '@/domain/forms/formSchema';
import { useQueryContext } from '@/hooks/useAppState';

/** Returns the props that make a `TextField` an amount field. */
export function useAmountFieldProps(currency: string): Partial<TextFieldProps> {
	const context = useQueryContext();
	return {
		variant: 'amount',
		inputMode: 'decimal',
		selectTextOnFocus: true,
		placeholder: formatAmountField(0, currency, context),
		trailing: (
			<AppText variant='label' color='textMuted'>
				{currency}
			</AppText>
		),
	};
}
