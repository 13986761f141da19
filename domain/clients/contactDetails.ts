import { validateLength } from '@/domain/validation';
import { MAX_LENGTH } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

/** zod's default pattern rejects international addresses, and its Unicode one accepts `a@b`. */
const EMAIL_PATTERN = /^[^@<>]+@[^@<>]+\.[^@<>.]+$/;
/** Includes the space, because the iOS email keyboard has no comma. */
const EMAIL_SEPARATORS = /[\s,;]+/;
const PHONE_PATTERN = /^\+?\d{5,15}$/;
/** Includes the dashes and direction marks in a number that is pasted from a contacts app. */
const PHONE_PUNCTUATION = /[\s()./\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g;

export function splitEmailList(emailList = ''): string[] {
	return emailList.split(EMAIL_SEPARATORS).filter(Boolean);
}

/** Returns the addresses separated by commas, or undefined when there are none. */
export function normalizeEmailList(emailList: string | undefined): string | undefined {
	return trimToUndefined(splitEmailList(emailList).join(', '));
}

export function validateEmailList(emailList: string | undefined): string | undefined {
	if (splitEmailList(emailList).some((address) => !EMAIL_PATTERN.test(address))) {
		return 'Enter addresses like name@example.com, separated by commas';
	}
	return validateLength(normalizeEmailList(emailList), MAX_LENGTH.email);
}

export function removePhonePunctuation(phone: string): string {
	return phone.replace(PHONE_PUNCTUATION, '');
}

export function validatePhone(phone: string | undefined): string | undefined {
	const trimmedPhone = trimToUndefined(phone);
	if (trimmedPhone && !PHONE_PATTERN.test(removePhonePunctuation(trimmedPhone))) {
		return 'Enter one phone number, like +1 202 555 0143';
	}
	return validateLength(phone, MAX_LENGTH.phone);
}
