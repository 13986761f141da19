import { type FieldErrors, ValidationError } from '@/domain/errors';
import type { IsoDate } from '@/types/records';
import { isIsoDate } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';
import { getMaxAmountMinor } from '@/utils/money';

/** Excludes placeholders such as 9999-12-31, whose follow-up dates would not be an `IsoDate`. */
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';

// Each validator returns a message for the user, or undefined for a valid value.

export function validateLength(text: string | undefined, maxLength: number): string | undefined {
	const length = text?.trim().length ?? 0;
	return length > maxLength ? `Use at most ${maxLength} characters` : undefined;
}

export function validateRequiredText(
	text: string,
	maxLength: number,
	emptyMessage: string,
): string | undefined {
	return text.trim() === '' ? emptyMessage : validateLength(text, maxLength);
}

export function validateDate(date: IsoDate): string | undefined {
	if (!isIsoDate(date)) return 'Choose a date';
	return date < MIN_DATE || date > MAX_DATE ? 'Check the year of this date' : undefined;
}

export function describeMaxAmount(currency: string, formatter: Formatter): string {
	return `Amount can't be more than ${formatter.formatMoney(getMaxAmountMinor(currency), currency)}`;
}

export const POSITIVE_AMOUNT_MESSAGE = 'Amount must be greater than 0';

export function validateAmount(
	amountMinor: number,
	currency: string,
	formatter: Formatter,
): string | undefined {
	if (!Number.isInteger(amountMinor) || amountMinor <= 0) return POSITIVE_AMOUNT_MESSAGE;
	if (amountMinor > getMaxAmountMinor(currency)) return describeMaxAmount(currency, formatter);
	return undefined;
}

/** Validates a paid or promised amount against the balance that it applies to. */
export function validateAmountWithinBalance(
	amountMinor: number,
	{ outstandingMinor, currency }: { outstandingMinor: number; currency: string },
	formatter: Formatter,
): string | undefined {
	if (amountMinor > outstandingMinor) {
		return `Amount exceeds the outstanding ${formatter.formatMoney(outstandingMinor, currency)}`;
	}
	return validateAmount(amountMinor, currency, formatter);
}

/** Throws a `ValidationError` for the first field that has a message. */
export function assertValid(fieldErrors: FieldErrors): void {
	for (const field in fieldErrors) {
		const message = fieldErrors[field];
		if (message !== undefined) throw new ValidationError(field, message);
	}
}
