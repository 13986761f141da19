import { removePhonePunctuation } from '@/domain/clients/contactDetails';

/**
 * Returns `phone` in E.164 form, such as `+447700900123`. A local number takes the country code of
 * `regionCode`. Returns undefined when the country is unknown or has no number of that length.
 */
export async function findInternationalNumber(
	phone: string,
	regionCode?: string,
): Promise<string | undefined> {
	// Loaded on first use, because its metadata would delay the opening of a screen.
	const { isSupportedCountry, parsePhoneNumberFromString } = await import('libphonenumber-js/min');
	const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
	// People write `00` for `+` even where the exit code is another one.
	const digits = removePhonePunctuation(phone).replace(/^00/, '+');
	const phoneNumber = parsePhoneNumberFromString(digits, defaultCountry);
	return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

/** A local number stays local, because the carrier's country can differ from the device's region. */
export async function getDialNumber(phone: string): Promise<string> {
	return (await findInternationalNumber(phone)) ?? removePhonePunctuation(phone);
}
