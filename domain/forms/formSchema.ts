import type * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import type { FieldErrors } from '@/domain/errors';
import { describeMaxAmount, POSITIVE_AMOUNT_MESSAGE } from '@/domain/validation';
import { getCurrencyExponent } from '@/utils/currencies';
import { toDecimalText } from '@/utils/money';
import { type AmountError, parseAmount } from '@/utils/parseAmount';

/** Converts a form's values into a command's input, and reports the command's own rules by field. */
export type FormSchema<Values, Input> = z.ZodType<Input, Values>;

const EXAMPLE_AMOUNT_MINOR = 125_050;

/** Returns the text of an amount field, which `parseAmountField` reads back as `amountMinor`. */
export function formatAmountField(
	amountMinor: number,
	currency: string,
	{ locale }: QueryContext,
): string {
	return toDecimalText(amountMinor, currency, locale.decimalSeparator);
}

export function describeAmountError(
	error: AmountError,
	currency: string,
	context: QueryContext,
): string {
	const exponent = getCurrencyExponent(currency);
	switch (error) {
		case 'empty':
			return 'Enter an amount';
		case 'malformed':
			return `Enter a number, like ${formatAmountField(EXAMPLE_AMOUNT_MINOR, currency, context)}`;
		case 'negative':
			return POSITIVE_AMOUNT_MESSAGE;
		case 'too_precise':
			return `${currency} amounts have ${exponent === 0 ? 'no' : `at most ${exponent}`} decimals`;
		case 'too_large':
			return describeMaxAmount(currency, context.formatter);
	}
}

/** Parses an amount field. Unparsable text gives an `error` and an `amountMinor` of 0. */
export function parseAmountField(
	text: string,
	currency: string,
	context: QueryContext,
): { amountMinor: number; error?: string } {
	const result = parseAmount(text, currency, context.locale.decimalSeparator);
	if (result.isValid) return { amountMinor: result.amountMinor };
	return { amountMinor: 0, error: describeAmountError(result.error, currency, context) };
}

/** Reports each message as a zod issue. A form shows the first one that is reported for a field. */
export function addFieldErrors(refinement: z.RefinementCtx, fieldErrors: FieldErrors): void {
	for (const [field, message] of Object.entries(fieldErrors)) {
		if (message) refinement.addIssue({ code: 'custom', path: field.split('.'), message });
	}
}
