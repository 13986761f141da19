import { splitEmailList } from '@/domain/clients/contactDetails';
import { findInternationalNumber, getDialNumber } from '@/domain/clients/phoneNumbers';
import type { Message } from '@/domain/messages/messages';

// Each URL has an app's scheme. A web address would send the text to a server.
// Without a recipient in the URL, the app asks for one.

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** `encodeURIComponent` throws on an unpaired surrogate, which deleting half an emoji leaves. */
function encodeText(text: string): string {
	return encodeURIComponent(text.replace(SURROGATES, (match) => (match.length === 2 ? match : '')));
}

export function buildEmailUrl(emailList: string | undefined): string {
	const recipients = splitEmailList(emailList).map((address) =>
		address.split('@').map(encodeText).join('@'),
	);
	return `mailto:${recipients.join(',')}`;
}

export function buildEmailDraftUrl(
	emailList: string | undefined,
	{ subject, text }: Message,
): string {
	// RFC 6068 requires CRLF line breaks in the body.
	const body = text.replace(/\r?\n/g, '\r\n');
	return `${buildEmailUrl(emailList)}?subject=${encodeText(subject)}&body=${encodeText(body)}`;
}

/** WhatsApp takes only an international number, without its plus sign. */
export async function buildWhatsAppDraftUrl(
	phone: string | undefined,
	text: string,
	regionCode: string | undefined,
): Promise<string> {
	const internationalNumber = phone && (await findInternationalNumber(phone, regionCode));
	const recipient = internationalNumber ? `phone=${internationalNumber.slice(1)}&` : '';
	return `whatsapp://send?${recipient}text=${encodeText(text)}`;
}

export async function buildCallUrl(phone: string): Promise<string> {
	return `tel:${await getDialNumber(phone)}`;
}
