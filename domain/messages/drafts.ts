import { normalizePhone } from '@/domain/clients/clients';
import type { Message } from '@/domain/messages/messages';
import type { Client } from '@/types/records';

export type DraftChannel = 'email' | 'text' | 'whatsapp';

export interface Draft {
	channel: DraftChannel;
	/** An app URL scheme, never a web address: that would send the text to a server. */
	url: string;
}

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const INTERNATIONAL_PREFIX = /^(\+|00)/;

/** `encodeURIComponent` throws on an unpaired surrogate, which deleting half an emoji leaves. */
function encodeText(text: string): string {
	return encodeURIComponent(text.replace(SURROGATES, (match) => (match.length === 2 ? match : '')));
}

function buildEmailUrl(email: string, { subject, text }: Message): string {
	const recipient = email.split('@').map(encodeText).join('@');
	// RFC 6068 requires CRLF line breaks in the body.
	const body = text.replace(/\r?\n/g, '\r\n');
	return `mailto:${recipient}?subject=${encodeText(subject)}&body=${encodeText(body)}`;
}

function buildTextUrl(phone: string, { text }: Message, platform: string): string {
	return `sms:${phone}${platform === 'ios' ? '&' : '?'}body=${encodeText(text)}`;
}

/** WhatsApp reads every number as international. Without a country code, the user picks the chat. */
function buildWhatsAppUrl(phone: string, { text }: Message): string {
	const isInternational = INTERNATIONAL_PREFIX.test(phone);
	const recipient = isInternational ? `phone=${phone.replace(INTERNATIONAL_PREFIX, '')}&` : '';
	return `whatsapp://send?${recipient}text=${encodeText(text)}`;
}

/** Returns a prefilled draft for each way to reach `client`. `platform` is `Platform.OS`. */
export function buildDrafts(client: Client, message: Message, platform: string): Draft[] {
	const drafts: Draft[] = [];
	if (client.email) drafts.push({ channel: 'email', url: buildEmailUrl(client.email, message) });
	if (client.phone) {
		const phone = normalizePhone(client.phone);
		drafts.push({ channel: 'text', url: buildTextUrl(phone, message, platform) });
		drafts.push({ channel: 'whatsapp', url: buildWhatsAppUrl(phone, message) });
	}
	return drafts;
}
