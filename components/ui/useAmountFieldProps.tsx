import { AppText } from '@/components/ui/AppText';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useQueryContext } from '@/hooks/useAppState';
import { toDecimalText } from '@/utils/money';

/** Returns the props that make a `TextField` an amount field. */
export function useAmountFieldProps(currency: string): Partial<TextFieldProps> {
	const { locale } = useQueryContext();
	return {
		variant: 'amount',
		inputMode: 'decimal',
		selectTextOnFocus: true,
		placeholder: toDecimalText(0, currency, locale.decimalSeparator),
		trailing: (
			<AppText variant='label' color='textMuted'>
				{currency}
			</AppText>
		),
	};
}
